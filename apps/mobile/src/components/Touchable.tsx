import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size } from '../theme/index.ts';

/** A label must contain any words that show. A control with many is named by them instead. */
type Naming =
  { label: string; namedByContent?: undefined } | { label?: undefined; namedByContent: true };

type TouchableProps = Naming & Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: named, large enough for a thumb, and visibly pressed. */
export function Touchable({
  label,
  namedByContent,
  style,
  role = 'button',
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={namedByContent ? undefined : label}
      style={({ pressed }) => [
        { minHeight: size.touch, minWidth: size.touch },
        style,
        pressed && { opacity: 0.65 },
      ]}
      {...props}
    />
  );
}
