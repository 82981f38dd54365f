import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import type { Bound } from '../../hooks/index.ts';
import { space, themedStyles, useColors } from '../../theme/index.ts';
import { Icon } from '../Icon.tsx';
import { Column, Row } from '../Layout.tsx';
import { Text } from '../Text.tsx';
import { Touchable } from '../Touchable.tsx';
import { Field } from './Field.tsx';

interface ToggleProps extends Bound<boolean> {
  label: string;
  detail?: string;
}

function Wording({ label, detail }: Pick<ToggleProps, 'label' | 'detail'>): ReactNode {
  return (
    <Column grow>
      <Text weight="medium">{label}</Text>
      {!!detail && (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      )}
    </Column>
  );
}

export function Checkbox({ label, detail, value, onChange, error }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label} hideLabel error={error}>
      <Touchable
        label={label}
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <View style={[styles.box, value && styles.ticked]}>
          {value && <Icon icon={Check} color="onButton" size={16} />}
        </View>
        <Wording label={label} detail={detail} />
      </Touchable>
    </Field>
  );
}

export function SwitchField({ label, detail, value, onChange }: ToggleProps): ReactNode {
  const colors = useColors();
  // The web's switch takes its "on" thumb from a property of its own.
  const thumb = { thumbColor: colors.onHero, activeThumbColor: colors.onHero };
  return (
    <Row style={useStyles().row}>
      <Wording label={label} detail={detail} />
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.button, false: colors.faint }}
        {...thumb}
      />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 44,
    paddingVertical: space.xs,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.faint,
  },
  ticked: { borderColor: colors.button, backgroundColor: colors.button },
}));
