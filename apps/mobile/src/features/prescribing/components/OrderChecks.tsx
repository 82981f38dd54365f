import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import {
  Card,
  Checkbox,
  Column,
  Icon,
  Row,
  Text,
  TextField,
  useScrollToError,
} from '../../../components/index.ts';
import { radius, space, themedStyles } from '../../../theme/index.ts';
import type { OrderForm } from '../hooks/useOrderForm.ts';

export function OrderWarnings({ form }: { form: OrderForm }): ReactNode {
  const styles = useStyles();
  const isUnticked = form.warnings.some(({ text }) => !form.tick(text).value);
  const groupRef = useScrollToError(isUnticked ? form.error : undefined);
  if (form.warnings.length === 0) return null;
  const needsOverride = form.warnings.some(warning => warning.needsOverride);
  const tone = needsOverride ? 'danger' : 'warning';
  return (
    <Card tone={tone} gap="sm">
      <Row>
        <Icon icon={TriangleAlert} color={tone} size={16} />
        <Text variant="overline" color={tone} role="heading" aria-level={2}>
          Tick each warning
        </Text>
      </Row>
      <Column ref={groupRef} role="group" aria-label="Warnings" gap="xs" style={styles.inset}>
        {form.warnings.map(({ kind, text }) => (
          <Checkbox key={kind} label={text} {...form.tick(text)} />
        ))}
      </Column>
      {needsOverride && (
        <Column style={[styles.inset, styles.roomy]}>
          <TextField
            label="Reason to override"
            hint="Kept with this version. Only doctors see it."
            multiline
            {...form.field('overrideReason')}
          />
        </Column>
      )}
    </Card>
  );
}

export function ReadBackCard({ form: { readBack, readBackTick } }: { form: OrderForm }): ReactNode {
  const styles = useStyles();
  return (
    <Card tone="accent" gap="sm">
      <Text variant="overline" color="accent" role="heading" aria-level={2}>
        Read back before saving
      </Text>
      {readBack ? (
        <Column gap="xs">
          <Text variant="heading">{readBack.headline}</Text>
          <Text variant="body">{readBack.sentence}</Text>
          <Text variant="secondary" color="muted">
            {readBack.effects.join(' ')}
          </Text>
        </Column>
      ) : (
        <Text color="muted">The order shows here in words once it is complete.</Text>
      )}
      {readBackTick && (
        <Column style={styles.inset}>
          <Checkbox label="I have checked name, dose and date" {...readBackTick} />
        </Column>
      )}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  inset: {
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  roomy: { paddingVertical: space.md },
}));
