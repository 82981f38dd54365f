import {
  measureFigure,
  measureText,
  toStoredAmount,
  totalWaterMl,
  type Units,
  WATER_MEASURE,
} from '@stepwell/domain';
import { type ReactNode, useId } from 'react';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { Button, Card, Column, Figure, Row, Text, toast } from '../../../components/index.ts';
import { newId, useLogs, useLogStore, useToday, useUnits } from '../../../hooks/index.ts';
import { present } from '../../../services/present.ts';
import { pale, useColors, useIsTextLarge } from '../../../theme/index.ts';
import { useTodaysTargets } from '../hooks/useTodaysTargets.ts';
import { TargetTag } from './TargetTag.tsx';

const QUICK_AMOUNTS: Record<Units, number[]> = { metric: [250, 500], imperial: [8, 16] };

const TUMBLER = 'M7 2H81Q86 2 85.5 7L76 106Q75 114 67 114H21Q13 114 12 106L2.5 7Q2 2 7 2Z';
const [FULL_Y, EMPTY_Y] = [10, 114];

/** With no target there is no share to show, and the water is only a pale picture. */
function Tumbler({ share }: { share: number | undefined }): ReactNode {
  const { water } = useColors();
  const inside = useId();
  const level = EMPTY_Y - Math.min(1, share ?? 0.75) * (EMPTY_Y - FULL_Y);
  return (
    <Svg width={88} height={116} aria-hidden>
      <Defs>
        <ClipPath id={inside}>
          <Path d={TUMBLER} />
        </ClipPath>
      </Defs>
      <Path d={TUMBLER} fill={pale(water)} stroke={water} strokeWidth={2.5} />
      {share !== 0 && (
        <Path
          d={`M0 ${level}q22 -7 44 0t44 0V${EMPTY_Y}H0Z`}
          fill={water}
          opacity={share ? 1 : 0.3}
          clipPath={`url(#${inside})`}
        />
      )}
    </Svg>
  );
}

export function WaterToday(): ReactNode {
  const logs = useLogStore();
  const today = useToday();
  const units = useUnits();
  const isTextLarge = useIsTextLarge();
  const measure = WATER_MEASURE[units];
  const total = totalWaterMl(useLogs('water', { from: today, to: today }));
  const target = useTodaysTargets()?.waterTargetMl;

  const add = (ml: number): void => {
    const id = newId();
    logs.save('water', id, { date: present().today, ml });
    toast(`Added ${measureText(ml, measure)}`, {
      action: { text: 'Undo', onPress: () => logs.remove('water', id) },
    });
  };

  return (
    <Card gap="lg">
      <Row gap="xl">
        {!isTextLarge && <Tumbler share={target ? total / target : undefined} />}
        <Column grow gap="xs" align="flex-start">
          <Text variant="overline" color="muted">
            Today
          </Text>
          <Figure variant="display" value={measureFigure(total, measure)} unit={measure.unit} />
          {!!target && (
            <>
              <Text color="muted">{`of ${measureText(target, measure)}`}</Text>
              <TargetTag left={target - total} textOf={ml => measureText(ml, measure)} />
            </>
          )}
        </Column>
      </Row>
      <Row gap="md">
        {QUICK_AMOUNTS[units].map((amount, index) => (
          <Button
            key={amount}
            text={`+${amount} ${measure.unit}`}
            look={index === 0 ? 'filled' : 'tinted'}
            grow
            onPress={() => add(toStoredAmount(amount, measure))}
          />
        ))}
      </Row>
    </Card>
  );
}
