import {
  formatSigned,
  formatWhole,
  fromKg,
  type PeriodFigures,
  shortDate,
  type Units,
  WEIGHT_UNIT,
  weightFigure,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Card, Text } from '../../../components/index.ts';
import { useToday, useUnits } from '../../../hooks/index.ts';
import { CardTitle } from './CardTitle.tsx';
import { FigureGrid, type GridFigure } from './FigureGrid.tsx';

function known(
  amount: number | null,
  figure: Omit<GridFigure, 'value'>,
  format = formatWhole,
): GridFigure[] {
  return amount === null ? [] : [{ ...figure, value: format(amount) }];
}

function outcomes(
  { weightKg, changeKg, dosesTaken, dosesDue }: PeriodFigures,
  units: Units,
): GridFigure[] {
  const weight = { unit: WEIGHT_UNIT[units], color: 'weight' } as const;
  return [
    ...known(weightKg, { name: 'Weight', ...weight }, kg => weightFigure(kg, units)),
    ...known(changeKg, { name: 'Change', ...weight }, kg => formatSigned(fromKg(kg, units))),
    ...known(dosesDue > 0 ? dosesTaken : null, {
      name: 'Doses',
      unit: `of ${dosesDue}`,
      color: 'brand',
    }),
  ];
}

function averages(figures: PeriodFigures): GridFigure[] {
  return [
    ...known(figures.dailyKcal, { name: 'Calories', unit: 'kcal', color: 'calories' }),
    ...known(figures.dailyProteinG, { name: 'Protein', unit: 'g', color: 'protein' }),
    ...known(figures.dailyWaterMl, { name: 'Water', unit: 'ml', color: 'water' }),
    ...known(figures.dailySteps, { name: 'Steps', color: 'steps' }),
  ];
}

/** Without a title, it is headed by its dates. */
export function PeriodCard({
  figures,
  title,
}: {
  figures: PeriodFigures;
  title?: string;
}): ReactNode {
  const today = useToday();
  const [overall, daily] = [outcomes(figures, useUnits()), averages(figures)];
  const dates = new Set([figures.from, figures.to].map(date => shortDate(date, today)));
  return (
    <Card>
      <CardTitle text={title ?? [...dates].join(' – ')} />
      {overall.length > 0 && <FigureGrid figures={overall} />}
      {daily.length > 0 && (
        <>
          <CardTitle text="Average on days logged" />
          <FigureGrid figures={daily} />
        </>
      )}
      {overall.length + daily.length === 0 && (
        <Text color="muted">Nothing was logged in this time.</Text>
      )}
    </Card>
  );
}
