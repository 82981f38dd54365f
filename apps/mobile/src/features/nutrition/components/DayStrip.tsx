import {
  type DateRange,
  datesIn,
  daysBetween,
  formatDate,
  lastDays,
  type PlainDate,
  plusDays,
} from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Row, Text, Touchable } from '../../../components/index.ts';
import { radius, space, themedStyles } from '../../../theme/index.ts';

export interface DayChoice {
  date: PlainDate;
  /** The member's, whoever is looking. */
  today: PlainDate;
  onChange: (date: PlainDate) => void;
}

/** Counted back from today in whole weeks, so that a tap never shifts the strip. */
export function weekAround(date: PlainDate, today: PlainDate): DateRange {
  return lastDays(7, plusDays(date, daysBetween(date, today) % 7));
}

export function DayStrip({ date: shown, today, onChange }: DayChoice): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label="Day" justify="center" style={styles.strip}>
      {datesIn(weekAround(shown, today)).map(date => {
        const chosen = date === shown;
        return (
          <Touchable
            key={date}
            role="tab"
            label={formatDate(date, 'EEE d MMMM')}
            aria-selected={chosen}
            onPress={() => onChange(date)}
            style={[styles.day, chosen && styles.chosen]}
          >
            <Text
              variant="caption"
              color={chosen ? 'onButton' : 'muted'}
              maxFontSizeMultiplier={1.4}
            >
              {formatDate(date, 'EEE')}
            </Text>
            <Text weight="bold" color={chosen ? 'onButton' : 'text'} maxFontSizeMultiplier={1.4}>
              {formatDate(date, 'd')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  strip: { gap: 0 },
  day: { flex: 1, alignItems: 'center', paddingVertical: space.sm, borderRadius: radius.button },
  chosen: { backgroundColor: colors.button },
}));
