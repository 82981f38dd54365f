import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, radius, size, space, useColors } from '../theme/index.ts';
import { type Glyph, Icon } from './Icon.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

const LOOKS = {
  filled: { ground: 'button', ink: 'onButton' },
  tinted: { ground: 'accentTint', ink: 'accent' },
  grey: { ground: 'fill', ink: 'text' },
  danger: { ground: 'dangerTint', ink: 'danger' },
  /** On a tinted card. */
  plain: { ground: 'card', ink: 'accent' },
  onHero: { ground: 'onHero', ink: 'brandDeep' },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

const DISABLED = { ground: 'fill', ink: 'muted' } as const;

interface ButtonProps {
  text: string;
  /** What a screen reader says, where the text is not enough. */
  label?: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: Glyph;
  small?: boolean;
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  text,
  label = text,
  onPress,
  look = 'filled',
  icon,
  small,
  grow,
  disabled,
  busy,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = disabled ? DISABLED : LOOKS[look];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: colors[ground] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={18} />
      )}
      <Text variant={small ? 'row' : 'body'} weight="semibold" color={ink} align="center">
        {text}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'onPress' | 'look' | 'disabled'> & {
  icon: Glyph;
  label: string;
};

export function IconButton({
  icon,
  label,
  onPress,
  look = 'grey',
  disabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = disabled ? DISABLED : LOOKS[look];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.round, { backgroundColor: colors[ground] }]}
    >
      <Icon icon={icon} color={ink} />
    </Touchable>
  );
}

export function LinkButton({
  text,
  label = text,
  onPress,
}: Pick<ButtonProps, 'text' | 'label' | 'onPress'>): ReactNode {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.link}>
      <Text variant="label" weight="semibold" color="accent" style={styles.linkText}>
        {text}
      </Text>
    </Touchable>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  small: { minHeight: size.touch, borderRadius: radius.input },
  grow: { flexGrow: 1, flexShrink: 1 },
  round: { ...centred, borderRadius: radius.round },
  link: centred,
  linkText: { maxWidth: '100%' },
});
