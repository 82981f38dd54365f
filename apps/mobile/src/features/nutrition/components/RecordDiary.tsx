import { dateIn, dayName, mealTotals, type PlainDate } from '@stepwell/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useState } from 'react';
import { Button, Column, Loaded, Row, Text } from '../../../components/index.ts';
import { useMemberLogs, useMoment, useSession } from '../../../hooks/index.ts';
import type { OfMember } from '../../../navigation/index.ts';
import { ChooseDayButton } from './ChooseDayButton.tsx';
import { CommentSheet } from './CommentSheet.tsx';
import { DayComments } from './DayComments.tsx';
import { DayStrip, weekAround } from './DayStrip.tsx';
import { DayTotals } from './DayTotals.tsx';
import { MealSlots } from './MealSlots.tsx';

export function RecordDiary({ member }: OfMember): ReactNode {
  const { userId, timeZone } = member;
  const isCoach = useSession().account.role === 'coach';
  const today = dateIn(useMoment().now, timeZone);
  const [date = today, setDate] = useState<PlainDate>();
  const [commenting, setCommenting] = useState(false);
  const week = useMemberLogs(userId, 'meal', weekAround(date, today));
  const choice = { date, today, onChange: setDate };

  return (
    <Column gap="md">
      <Row>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {`Food diary · ${dayName(date, today)}`}
        </Text>
        <ChooseDayButton {...choice} />
      </Row>
      <DayStrip {...choice} />
      <Loaded query={week} skeleton={[150, 260]}>
        {all => {
          const meals = all.filter(meal => meal.date === date);
          return (
            <>
              <DayTotals memberId={userId} date={date} today={today} totals={mealTotals(meals)} />
              <MealSlots meals={meals} />
            </>
          );
        }}
      </Loaded>
      <DayComments memberId={userId} date={date} />
      {isCoach && (
        <Button
          text="Comment on this day"
          icon={MessageCircle}
          look="tinted"
          onPress={() => setCommenting(true)}
        />
      )}
      {commenting && (
        <CommentSheet member={member} date={date} onClose={() => setCommenting(false)} />
      )}
    </Column>
  );
}
