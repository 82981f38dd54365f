import {
  formatWhole,
  kcalBalanceText,
  kcalText,
  type Nutrients,
  type PlainDate,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card, Column, Row, Text } from '../../../components/index.ts';
import { pale, useColors } from '../../../theme/index.ts';
import { useTargets } from '../../plans/hooks/useTargets.ts';
import { MacroBars } from './MacroBars.tsx';

const SIZE = 116;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: SIZE / 2 - 5, strokeWidth: 10, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

function EnergyRing({ kcal, target }: { kcal: number; target?: number }): ReactNode {
  const { calories } = useColors();
  const share = target ? Math.min(1, kcal / target) : 0;
  return (
    <Column align="center" justify="center" style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle {...RING} stroke={pale(calories)} />
        {share > 0 && (
          <Circle
            {...RING}
            stroke={calories}
            strokeLinecap="round"
            strokeDasharray={[share * AROUND, AROUND]}
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
          />
        )}
      </Svg>
      <Text variant="title" maxFontSizeMultiplier={1.1}>
        {formatWhole(kcal)}
      </Text>
      <Text variant="tiny" color="muted" maxFontSizeMultiplier={1.1}>
        {target ? `of ${kcalText(target)}` : 'kcal'}
      </Text>
    </Column>
  );
}

interface DayTotalsProps {
  memberId: string;
  date: PlainDate;
  /** The member's, whoever is looking. */
  today: PlainDate;
  totals: Nutrients;
}

/** A day against the plan that was in force on it. */
export function DayTotals({ memberId, date, today, totals }: DayTotalsProps): ReactNode {
  const targets = useTargets(memberId, date);
  const isToday = date === today;
  return (
    <Card>
      <Row gap="lg" role="group" aria-label="Day total">
        <EnergyRing kcal={totals.kcal} target={targets?.kcalTarget} />
        <Column grow gap="sm">
          <MacroBars totals={totals} targets={targets} />
          {targets && (isToday || totals.kcal > 0) && (
            <Text variant="secondary" weight="semibold">
              {kcalBalanceText(totals.kcal, targets.kcalTarget, isToday)}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}
