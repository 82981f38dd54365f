import {
  type Consultation,
  datesIn,
  dateSpanText,
  type PlainDate,
  wallClock,
  weekAround,
} from '@stepwell/domain';
import { group } from 'd3-array';
import { type ReactNode, useMemo, useState } from 'react';
import { LinkButton, Row, Section } from '../../../components/index.ts';
import { type Bound, useMoment } from '../../../hooks/index.ts';
import { useVisitWords } from '../hooks/useVisitWords.ts';
import { DayStrip } from './DayStrip.tsx';
import { OptionGrid } from './OptionGrid.tsx';

const WORKING_DAYS = 5;

/** Picks a day and a time, both in the viewer's zone. The value is a slot's id, or ''. */
export function SlotPicker({
  slots,
  value,
  onChange,
}: Bound<string> & { slots: Consultation[] }): ReactNode {
  const { today, timeZone } = useMoment();
  const words = useVisitWords();
  const placed = useMemo(
    () => slots.map(slot => ({ slot, ...wallClock(slot.slotStart, timeZone) })),
    [slots, timeZone],
  );
  const byDate = useMemo(() => group(placed, ({ date }) => date), [placed]);
  const dates = [...byDate.keys()];
  const dateOf = (id: string): PlainDate | undefined =>
    placed.find(({ slot }) => slot.id === id)?.date;

  const [wanted, setWanted] = useState(dateOf(value) ?? today);
  const day = dates.find(date => date >= wanted) ?? dates.at(-1) ?? today;
  const times = byDate.get(day) ?? [];
  const week = weekAround(day);
  const days = datesIn(week)
    .map(date => ({ date, count: byDate.get(date)?.length ?? 0 }))
    .filter(({ count }, index) => index < WORKING_DAYS || count > 0);
  const earlier = dates.findLast(date => date < week.from);
  const later = dates.find(date => date > week.to);
  const personal = slots.filter(({ userId }) => userId);

  const showDay = (date: PlainDate): void => {
    setWanted(date);
    if (date !== day) onChange('');
  };
  const choose = (id: string): void => {
    setWanted(dateOf(id) ?? wanted);
    onChange(id);
  };

  return (
    <>
      {personal.length > 0 && (
        <Section title="Offered to you">
          <OptionGrid
            label="Offered to you"
            columns={1}
            options={personal.map(slot => ({ value: slot.id, text: words.when(slot) }))}
            value={value}
            onChange={choose}
          />
        </Section>
      )}
      <Section
        title={dateSpanText({ from: week.from, to: days.at(-1)?.date ?? week.to })}
        action={
          <Row gap="lg">
            {!!earlier && (
              <LinkButton text="Earlier" onPress={() => showDay(weekAround(earlier).from)} />
            )}
            {!!later && <LinkButton text="Later" onPress={() => showDay(later)} />}
          </Row>
        }
      >
        <DayStrip days={days} value={day} onChange={showDay} />
      </Section>
      <Section title={`Time · ${(times[0] && words.zone(times[0].slot)) ?? 'Your time zone'}`}>
        <OptionGrid
          label="Time"
          columns={3}
          options={times.map(({ slot, time }) => ({ value: slot.id, text: time }))}
          value={value}
          onChange={choose}
        />
      </Section>
    </>
  );
}
