import { range } from 'd3-array';
import { pointRadial } from 'd3-shape';
import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Column } from '../../../components/index.ts';
import { useColors } from '../../../theme/index.ts';

const [WIDTH, HEIGHT] = [252, 178];
const RADIUS = 116;
const SWEEP = (220 * Math.PI) / 180;
const STROKE = { fill: 'none', strokeWidth: 18, strokeLinecap: 'round' } as const;

const pointAt = (share: number, radius = RADIUS): [number, number] =>
  pointRadial((share - 0.5) * SWEEP, radius);

const arcTo = (share: number): string =>
  `M${pointAt(0)}A${RADIUS} ${RADIUS} 0 ${share * SWEEP > Math.PI ? 1 : 0} 1 ${pointAt(share)}`;

const TICKS = range(21)
  .map(tick => `M${pointAt(tick / 20, 99)}L${pointAt(tick / 20, 95)}`)
  .join('');

interface StepArcProps {
  /** Of the target, from 0 to 1. With no target the arc is only a pale frame. */
  share: number | undefined;
  children: ReactNode;
}

export function StepArc({ share, children }: StepArcProps): ReactNode {
  const colors = useColors();
  const blend = useId();
  const [knobX, knobY] = pointAt(share ?? 0);
  return (
    <Column align="center" gap="xs" style={styles.frame}>
      <Svg
        aria-hidden
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-WIDTH / 2} ${-WIDTH / 2} ${WIDTH} ${HEIGHT}`}
        style={styles.drawing}
      >
        <Defs>
          <LinearGradient
            id={blend}
            gradientUnits="userSpaceOnUse"
            x1={-RADIUS}
            x2={RADIUS}
            y1={0}
            y2={0}
          >
            <Stop offset="0" stopColor={colors.brand} />
            <Stop offset="1" stopColor={colors.steps} />
          </LinearGradient>
        </Defs>
        <Path d={TICKS} stroke={colors.hairline} strokeWidth={1.5} />
        <Path d={arcTo(1)} stroke={colors.fill} {...STROKE} />
        {share !== 0 && (
          <Path
            d={arcTo(share ?? 1)}
            stroke={`url(#${blend})`}
            opacity={share ? 1 : 0.25}
            {...STROKE}
          />
        )}
        {!!share && <Circle cx={knobX} cy={knobY} r={4} fill={colors.onHero} />}
      </Svg>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: WIDTH, minHeight: HEIGHT, paddingTop: 68 },
  drawing: { position: 'absolute', top: 0 },
});
