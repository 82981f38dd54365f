import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { TimelineMark } from '../../navigation/index.ts';
import { useColors } from '../../theme/index.ts';
import { ChartLabel } from '../charts/ChartLabel.tsx';

export const MARK_NAMES: Record<TimelineMark['kind'], string> = {
  taken: 'Taken',
  skipped: 'Skipped',
  missed: 'Missed',
  due: 'Due',
  mildSymptom: 'Mild symptom',
  strongSymptom: 'Stronger symptom',
  plan: 'Care (v) or diet (d) plan',
  visit: 'Consultation',
};

type MarkShapeProps = Pick<TimelineMark, 'kind' | 'badge'> & {
  x: number;
  y: number;
  scale?: number;
};

/** Each kind has a shape of its own, so that colour is never the only difference. */
export function MarkShape({ kind, badge = '', x, y, scale = 1 }: MarkShapeProps): ReactNode {
  const colors = useColors();
  const disc = (fill: string, sign: string, stroke = colors.card): ReactNode => (
    <>
      <Circle r={9} fill={fill} stroke={colors.card} />
      <Path
        d={sign}
        fill="none"
        stroke={stroke}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
  const triangle = (fill: string): ReactNode => (
    <Path
      d="M0-7L8 6H-8Z"
      fill={fill}
      stroke={colors.warning}
      strokeWidth={1.7}
      strokeLinejoin="round"
    />
  );

  const shapes: Record<typeof kind, () => ReactNode> = {
    taken: () => disc(colors.steps, 'M-4 0l3 3l5-6'),
    skipped: () => disc(colors.faint, 'M-4 0h8'),
    missed: () => disc(colors.danger, 'M-3-3l6 6M3-3l-6 6'),
    due: () => <Circle r={7.5} fill={colors.card} stroke={colors.accent} strokeWidth={2} />,
    mildSymptom: () => triangle(colors.card),
    strongSymptom: () => triangle(colors.warning),
    visit: () => disc(colors.accent, 'M-5-3h6v6h-6zM1 0l4-2v4z'),
    plan: () => (
      <>
        <Rect
          x={-12}
          y={-9}
          width={24}
          height={18}
          rx={9}
          fill={colors.planTint}
          stroke={colors.plan}
        />
        <ChartLabel x={0} y={0} text={badge} color="plan" />
      </>
    ),
  };
  return <G transform={`translate(${x} ${y}) scale(${scale})`}>{shapes[kind]()}</G>;
}
