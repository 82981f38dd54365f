import { countOf, type DoseStep, doseSteps, shortDate } from '@stepwell/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, Icon, Text, useWidth } from '../../../components/index.ts';
import { radius, space, themedStyles, useFontScale } from '../../../theme/index.ts';
import type { Treatment } from '../hooks/useTreatment.ts';

const TALLEST = 96;
const LOWEST = 44;
const TILE_WIDTH = 72;
const GAP = 6;

/** Milligrams compare only within one medicine. */
function heightOf({ medicine, doseMg }: DoseStep, steps: DoseStep[]): number {
  const amounts = steps.filter(step => step.medicine === medicine).map(step => step.doseMg);
  return LOWEST + ((TALLEST - LOWEST) * doseMg) / Math.max(...amounts);
}

/** The steps so far. The next has no amount and is drawn no taller, so it promises no increase. */
export function DoseLadder({
  treatment: { versions, moment, current },
}: {
  treatment: Treatment;
}): ReactNode {
  const styles = useStyles();
  const steps = doseSteps(versions, moment.now);
  const [width, measureProps] = useWidth();
  const tileCount = Math.floor((width + GAP) / (TILE_WIDTH * useFontScale() + GAP));
  const latest = steps.at(-1);
  if (!latest) return null;
  const hasSwitched = steps.some(({ medicine }) => medicine !== latest.medicine);
  const goesOn = current?.status !== 'ended';
  // Only whole tiles show: a scroller's edge could cut "0.5 mg" down to "5 mg".
  const shown = steps.slice(-Math.max(1, goesOn ? tileCount - 1 : tileCount));
  const hiddenCount = steps.length - shown.length;

  return (
    <Card>
      <Text variant="overline" color="muted" role="heading" aria-level={2}>
        Your dose steps
      </Text>
      <View {...measureProps} style={styles.ladder}>
        {shown.map((step, index) => {
          const isNow = step.until === null;
          const color = isNow ? 'onButton' : 'accent';
          return (
            <View
              key={index}
              accessible
              style={[
                styles.step,
                isNow ? styles.now : styles.past,
                { minHeight: heightOf(step, steps) },
              ]}
            >
              {isNow && (
                <Text variant="overline" color={color}>
                  Now
                </Text>
              )}
              <Column style={styles.foot}>
                {hasSwitched && (
                  <Text variant="tiny" color={color}>
                    {step.medicine}
                  </Text>
                )}
                <Text variant="label" weight="semibold" color={color}>{`${step.doseMg} mg`}</Text>
                <Text variant="caption" color={color}>
                  {shortDate(step.from, moment.today)}
                </Text>
              </Column>
            </View>
          );
        })}
        {goesOn && (
          <View
            accessible
            style={[styles.step, styles.next, { minHeight: heightOf(latest, steps) }]}
          >
            {heightOf(latest, steps) === TALLEST && <Icon icon={Lock} color="muted" size={14} />}
            <Text variant="tiny" color="muted" style={styles.foot}>
              {'Your doctor\ndecides'}
            </Text>
          </View>
        )}
      </View>
      {goesOn && (
        <Text variant="secondary" color="muted">
          Only your doctor changes your dose.
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text
          variant="secondary"
          color="muted"
        >{`See ${countOf(hiddenCount, 'earlier step')} on the Progress tab.`}</Text>
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  ladder: { flexDirection: 'row', alignItems: 'flex-end', gap: GAP },
  step: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TILE_WIDTH,
    padding: space.sm,
    borderRadius: radius.input,
  },
  past: { backgroundColor: colors.accentTint },
  now: { backgroundColor: colors.button },
  next: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.faint },
  foot: { marginTop: 'auto' },
}));
