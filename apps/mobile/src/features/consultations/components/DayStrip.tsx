import { countOf, formatDate, type PlainDate } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Row, Text, Touchable } from '../../../components/index.ts';
import { radius, space, themedStyles } from '../../../theme/index.ts';

interface DayStripProps {
  days: { date: PlainDate; count: number }[];
  value: PlainDate;
  onChange: (date: PlainDate) => void;
}

export function DayStrip({ days, value, onChange }: DayStripProps): ReactNode {
  const styles = useStyles();
  // A week with its weekend takes two rows, or the days would be too narrow for a thumb.
  const width = days.length > 5 ? styles.quarter : styles.shared;
  return (
    <Row wrap role="radiogroup" aria-label="Day" align="stretch">
      {days.map(({ date, count }) => {
        const isChosen = date === value;
        const ink = isChosen ? 'onButton' : count === 0 ? 'muted' : undefined;
        return (
          <Touchable
            key={date}
            namedByContent
            role="radio"
            aria-checked={isChosen}
            disabled={count === 0}
            onPress={() => onChange(date)}
            style={[styles.day, width, count === 0 && styles.empty, isChosen && styles.chosen]}
          >
            <Text variant="caption" weight="medium" color={ink ?? 'muted'}>
              {formatDate(date, 'EEE')}
            </Text>
            <Text variant="subtitle" color={ink ?? 'text'} maxFontSizeMultiplier={1.4}>
              {formatDate(date, 'd')}
            </Text>
            <Text variant="tiny" color={ink ?? 'accent'} align="center">
              {count === 0 ? 'None' : countOf(count, 'slot')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  day: {
    alignItems: 'center',
    paddingVertical: space.sm + space.xxs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  shared: { flex: 1 },
  quarter: { width: '22.8%' },
  empty: { borderColor: colors.hairline, backgroundColor: colors.page },
  chosen: { borderColor: colors.button, backgroundColor: colors.button },
}));
