import type { InjectionSite } from '@stepwell/domain';
import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useColors } from '../../../theme/index.ts';

// One side of the body, from the neck round to the groin. The other is its reflection.
const HALF =
  'M-1 26h7v6c0 4 6 5 14 7c7 2 10 6 11 13l4 26l7 27c2 6 1 11-2 12s-6-3-7-9l-8-26l-4-19' +
  'c-1 8-3 15-2 23c1 9 5 15 4 28c-1 14-4 24-5 34c0 12-2 22-4 31c3 5 2 8-4 8c-5 0-6-2-5-8' +
  'c-1-10-2-20-1-31c-1-10-2-20-3-29h-2z';

const SPOTS: Record<InjectionSite, [x: number, y: number]> = {
  left_arm: [-28, 64],
  right_arm: [28, 64],
  left_abdomen: [-10, 92],
  right_abdomen: [10, 92],
  left_thigh: [-12, 132],
  right_thigh: [12, 132],
};

interface BodyFigureProps {
  chosen: string | null;
  /** Oldest first. */
  used: readonly string[];
}

/** A mirror view. It marks where injections went, and never suggests the next site. */
export function BodyFigure({ chosen, used }: BodyFigureProps): ReactNode {
  const colors = useColors();

  const markOf = (site: string): ReactNode => {
    if (site === chosen) {
      return (
        <>
          <Circle r={9} fill={colors.button} />
          <Path
            d="M-4 0l3 3l5-6"
            fill="none"
            stroke={colors.onButton}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      );
    }
    const isLast = site === used.at(-1);
    const ink = isLast ? colors.plan : colors.faint;
    return (
      <>
        <Circle r={isLast ? 7 : 5} fill={colors.card} stroke={ink} strokeWidth={1.5} />
        {used.includes(site) && <Circle r={isLast ? 3 : 2} fill={ink} />}
      </>
    );
  };

  return (
    <Svg width="100%" height={190} viewBox="-46 0 92 190">
      <G fill={colors.brand} opacity={0.2}>
        <Ellipse cy={16} rx={12} ry={14} />
        <Path d={HALF} />
        <Path d={HALF} transform="scale(-1 1)" />
      </G>
      {Object.entries(SPOTS).map(([site, [x, y]]) => (
        <G key={site} transform={`translate(${x} ${y})`}>
          {markOf(site)}
        </G>
      ))}
    </Svg>
  );
}
