import { mealTotals, type PlainDate } from '@stepwell/domain';
import { type ReactNode, useState } from 'react';
import { LinkButton, Screen } from '../../../components/index.ts';
import { type Entry, useLogs, useProfile, useToday } from '../../../hooks/index.ts';
import { useNavigator, useParams } from '../../../navigation/index.ts';
import { ChooseDayButton } from '../components/ChooseDayButton.tsx';
import { DayComments } from '../components/DayComments.tsx';
import { DayStrip, weekAround } from '../components/DayStrip.tsx';
import { DayTotals } from '../components/DayTotals.tsx';
import { MealSheet } from '../components/MealSheet.tsx';
import { MealSlots } from '../components/MealSlots.tsx';
import { useDiaryDay } from '../hooks/useDiaryDay.ts';

export function FoodDiaryScreen(): ReactNode {
  const navigator = useNavigator();
  const params = useParams<'FoodDiary'>();
  const { userId } = useProfile();
  const today = useToday();
  const { date, caption } = useDiaryDay(params?.date);
  const meals = useLogs('meal', { from: date, to: date });
  const [edited, setEdited] = useState<Entry<'meal'>>();

  const show = (day: PlainDate): void =>
    navigator.setParams({ date: day === today ? undefined : day });
  const choice = { date, today, onChange: show };

  return (
    <Screen
      title="Food diary"
      caption={caption}
      actions={<ChooseDayButton {...choice} />}
      header={<DayStrip {...choice} />}
    >
      {weekAround(date, today).to < today && (
        <LinkButton text="Back to today" onPress={() => show(today)} />
      )}
      <DayTotals memberId={userId} date={date} today={today} totals={mealTotals(meals)} />
      <DayComments memberId={userId} date={date} />
      <MealSlots
        meals={meals}
        onAdd={slot => navigator.navigate('FoodSearch', { slot, date: params?.date })}
        onEdit={setEdited}
      />
      {edited && <MealSheet meal={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
