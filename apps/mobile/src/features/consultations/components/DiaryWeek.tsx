import { dateIn, datesIn, dateSpanText, plusDays } from '@stepwell/domain';
import { group } from 'd3-array';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { IconButton, Loaded, Row, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { space } from '../../../theme/index.ts';
import { useDiary } from '../hooks/useSchedule.ts';
import { DiaryDay } from './DiaryDay.tsx';

/** Seven days at a time, starting with today. */
export function DiaryWeek(): ReactNode {
  const { today, timeZone } = useMoment();
  const [weeksAhead, setWeeksAhead] = useState(0);
  const from = plusDays(today, weeksAhead * 7);
  const week = { from, to: plusDays(from, 6) };
  return (
    <>
      <Row style={{ marginTop: space.sm, paddingLeft: space.xs }}>
        <Text variant="heading" grow>
          {weeksAhead === 0 ? 'Today and the week' : dateSpanText(week)}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous week"
          onPress={() => setWeeksAhead(weeksAhead - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next week"
          onPress={() => setWeeksAhead(weeksAhead + 1)}
        />
      </Row>
      <Loaded query={useDiary(week)}>
        {items => {
          const byDate = group(items, ({ slotStart }) => dateIn(slotStart, timeZone));
          return datesIn(week).map(date => (
            <DiaryDay key={date} date={date} items={byDate.get(date) ?? []} />
          ));
        }}
      </Loaded>
    </>
  );
}
