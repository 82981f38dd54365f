import type { ReactNode } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { space, useColors } from '../../theme/index.ts';
import { entriesOf } from '../fields/Choices.tsx';
import { Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { MARK_NAMES, MarkShape } from './MarkShape.tsx';
import type { Timeline } from './timelineLayout.ts';

function Key({ name, children }: { name: string; children: ReactNode }): ReactNode {
  return (
    <Row gap="xs">
      <Svg width={18} height={16}>
        {children}
      </Svg>
      <Text variant="caption" color="muted">
        {name}
      </Text>
    </Row>
  );
}

export function TimelineLegend({ timeline: { steps, marks } }: { timeline: Timeline }): ReactNode {
  const colors = useColors();
  return (
    <Row wrap aria-hidden gap="md" style={{ rowGap: space.xs }}>
      <Key name="Trend">
        <Rect x={2} y={7} width={14} height={3} rx={1.5} fill={colors.weight} />
      </Key>
      <Key name="Daily">
        <Circle cx={12} cy={8} r={2.5} fill={colors.weight} opacity={0.55} />
      </Key>
      {steps.length > 0 && (
        <Key name="Dose step">
          <Rect x={3} y={2} width={12} height={12} rx={3} fill={colors.brand} opacity={0.2} />
        </Key>
      )}
      {entriesOf(MARK_NAMES)
        .filter(([kind]) => marks.some(mark => mark.kind === kind))
        .map(([kind, name]) => (
          <Key key={kind} name={name}>
            <MarkShape kind={kind} x={9} y={8} scale={0.7} />
          </Key>
        ))}
    </Row>
  );
}
