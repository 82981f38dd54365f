import { dateIn, type Moment, shortDate, SITE_NAMES, type TakenDose } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { Column, Field, Row, Text, Touchable } from '../../../components/index.ts';
import type { Bound } from '../../../hooks/index.ts';
import { radius, space, themedStyles, useIsTextLarge } from '../../../theme/index.ts';
import { BodyFigure } from './BodyFigure.tsx';

const INJECTIONS_SHOWN = 4;

interface SitePickerProps extends Bound<string | null> {
  /** Oldest first. */
  earlier: readonly TakenDose[];
  moment: Moment;
}

/** A second tap clears the choice. */
export function SitePicker({ value, onChange, earlier, moment }: SitePickerProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const recent = earlier.filter(({ site }) => site).slice(-INJECTIONS_SHOWN);

  const option = ([site, name]: [string, string]): ReactNode => {
    const use = recent.findLast(dose => dose.site === site);
    const isLast = use === recent.at(-1);
    const chosen = site === value;
    return (
      <Touchable
        key={site}
        namedByContent
        role="radio"
        aria-checked={chosen}
        onPress={() => onChange(chosen ? null : site)}
        style={[styles.option, chosen && styles.chosen]}
      >
        <Text variant="label" color={chosen ? 'accent' : 'text'} align="center">
          {name}
        </Text>
        {use && (
          <Text variant="tiny" color={isLast ? 'plan' : 'muted'} align="center">
            {`${isLast ? 'Last used' : 'Used'} ${shortDate(dateIn(use.takenAt, moment.timeZone), moment.today)}`}
          </Text>
        )}
      </Touchable>
    );
  };
  const side = (name: 'left' | 'right'): ReactNode => (
    <Column gap="sm" style={styles.side}>
      {Object.entries(SITE_NAMES)
        .filter(([site]) => site.startsWith(name))
        .map(option)}
    </Column>
  );

  return (
    <Field label="Injection site" optional>
      <Row role="radiogroup" aria-label="Injection site" align="stretch">
        {side('left')}
        {!isTextLarge && (
          <Column aria-hidden justify="center" style={styles.figure}>
            <BodyFigure chosen={value} used={recent.flatMap(({ site }) => site ?? [])} />
          </Column>
        )}
        {side('right')}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles(colors => ({
  side: { flex: 4 },
  figure: { flex: 3 },
  option: {
    flexGrow: 1,
    minHeight: 58,
    justifyContent: 'center',
    padding: space.xxs,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
