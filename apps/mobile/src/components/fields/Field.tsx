import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../../theme/index.ts';
import { Column, Row } from '../Layout.tsx';
import { useScrollToError } from '../screen/FormScrollView.tsx';
import { Text } from '../Text.tsx';

export interface FieldProps {
  label: string;
  /** The label is spoken but not drawn. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Shares a row with other fields. */
  grow?: boolean;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column ref={useScrollToError(error)} collapsable={false} gap="sm" grow={grow}>
      {!hideLabel && (
        <Row>
          <Text variant="label" grow>
            {label}
          </Text>
          {optional && (
            <Text variant="secondary" color="muted">
              Optional
            </Text>
          )}
        </Row>
      )}
      {children}
      {!!error && (
        <Text variant="secondary" color="danger" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="secondary" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function InputBox({
  focused,
  compact,
  error,
  children,
}: {
  focused?: boolean;
  /** As tall as an `IconButton`. */
  compact?: boolean;
  error?: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        compact && styles.compact,
        focused && styles.focused,
        !!error && styles.wrong,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.input,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
  compact: { minHeight: size.touch, borderRadius: size.touch / 2 },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
}));
