import { countOf, type PlannedStep } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, Row, Text } from '../../../components/index.ts';
import { space, themedStyles, useFontScale } from '../../../theme/index.ts';

const LOWEST_BAR = 20;
const STEP_WIDTH = 47;
const RISE = 36;

export function PlannedStepsCard({
  steps,
  currentMg,
}: {
  steps: readonly PlannedStep[];
  currentMg: number;
}): ReactNode {
  const styles = useStyles();
  const flexBasis = STEP_WIDTH * useFontScale();
  if (steps.length === 0) return null;
  return (
    <Card>
      <Text variant="overline" color="muted" role="heading" aria-level={2}>
        Planned steps · doctors only
      </Text>
      <Row wrap gap="xs" align="flex-end">
        {steps.map(({ doseMg, days }, index) => (
          <Column key={doseMg} accessible style={[styles.step, { flexBasis }]}>
            <View
              style={[
                styles.bar,
                doseMg < currentMg && styles.below,
                doseMg === currentMg && styles.present,
                doseMg > currentMg && styles.above,
                { minHeight: LOWEST_BAR + (RISE * index) / steps.length },
              ]}
            >
              {doseMg === currentMg && (
                <Text variant="tiny" color="onButton">
                  Now
                </Text>
              )}
            </View>
            <Text variant="caption" weight="semibold" align="center">{`${doseMg} mg`}</Text>
            <Text variant="tiny" color="muted" align="center">
              {countOf(days, 'day')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  step: { flexGrow: 1, maxWidth: 120 },
  bar: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
    borderRadius: space.sm,
  },
  below: { backgroundColor: colors.accentTint },
  present: { backgroundColor: colors.button },
  above: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.faint },
}));
