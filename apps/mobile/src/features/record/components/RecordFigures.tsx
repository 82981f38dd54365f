import {
  bmiText,
  type Dose,
  doseTally,
  type PlainDate,
  type Profile,
  progressText,
  shortDate,
  type WeighIn,
  weightFigure,
  type WeightProgress,
  weightProgress,
  weightText,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Figure, Row, Skeleton, Text } from '../../../components/index.ts';
import { useToday } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { space, type Tone } from '../../../theme/index.ts';
import { useDoses } from '../../treatment/hooks/useDoses.ts';

interface KeyFigure {
  title: string;
  value: string;
  unit?: string;
  detail: string;
  tone?: Tone;
}

function bodyFigures(
  { heightCm, startWeightKg }: Profile,
  progress: WeightProgress,
  weighedOn: string | undefined,
): KeyFigure[] {
  return [
    {
      title: weighedOn ? `Weight · ${weighedOn}` : 'Weight',
      value: weightFigure(progress.currentKg, 'metric'),
      unit: 'kg',
      detail: progress.changeKg === 0 ? 'Start weight' : progressText(progress, 'metric'),
      tone: progress.changeKg < 0 ? 'success' : 'muted',
    },
    {
      title: 'BMI',
      value: bmiText(progress.currentKg, heightCm),
      detail: `from ${bmiText(startWeightKg, heightCm)}`,
    },
  ];
}

function doseFigure(doses: Dose[] | undefined, today: PlainDate): KeyFigure {
  const title = 'Doses';
  const latest = doses?.findLast(({ status }) => status !== 'due');
  if (!doses || !latest) return { title, value: '–', detail: doses ? 'None yet' : ' ' };
  const { taken, outOf } = doseTally(doses);
  const tally = { title, value: String(taken), unit: `of ${outOf}` };
  const missed = doses.findLast(({ status }) => status === 'missed');
  if (missed)
    return { ...tally, detail: `Missed ${shortDate(missed.dueDate, today)}`, tone: 'danger' };
  return { ...tally, detail: taken === outOf ? 'All taken' : `${outOf - taken} skipped` };
}

function goalFigure({ goalWeightKg }: Profile, { toGoalKg }: WeightProgress): KeyFigure {
  if (toGoalKg) {
    const detail = `Goal ${weightText(goalWeightKg, 'metric')}`;
    return { title: 'To goal', value: weightFigure(toGoalKg, 'metric'), unit: 'kg', detail };
  }
  const goal = { title: 'Goal', value: weightFigure(goalWeightKg, 'metric'), unit: 'kg' };
  return toGoalKg === 0
    ? { ...goal, detail: 'Reached', tone: 'success' }
    : { ...goal, detail: 'Maintenance' };
}

interface RecordFiguresProps extends OfMember {
  weights: readonly WeighIn[] | undefined;
  roomy: boolean;
}

export function RecordFigures({ member, weights, roomy }: RecordFiguresProps): ReactNode {
  const today = useToday();
  const doses = useDoses(member.userId).data;
  if (!weights) return <Skeleton heights={[88]} />;
  const latest = weights.at(-1);
  const progress = weightProgress(member, latest?.weightKg);
  const figures = [
    ...bodyFigures(member, progress, latest && shortDate(latest.date, today)),
    doseFigure(doses, today),
  ];
  if (roomy) figures.push(goalFigure(member, progress));

  return (
    <Row wrap gap={roomy ? 'md' : 'sm'} align="stretch">
      {figures.map(({ title, value, unit, detail, tone = 'muted' }) => (
        <Card key={title} gap="xxs" style={[styles.figure, roomy && styles.roomy]}>
          <Text variant="overline" color="muted">
            {title}
          </Text>
          <Figure variant={roomy ? 'title' : 'subtitle'} value={value} unit={unit} />
          <Text variant="caption" weight="medium" color={tone}>
            {detail}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, padding: space.md },
  roomy: { flexBasis: 0 },
});
