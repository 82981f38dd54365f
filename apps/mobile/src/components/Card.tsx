import { Children, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, type Space, space, themedStyles, type Tone, useColors } from '../theme/index.ts';
import { Touchable } from './Touchable.tsx';

interface CardProps {
  onPress?: () => void;
  children: ReactNode;
  gap?: Space;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 'md', tone, style, onPress }: CardProps): ReactNode {
  const colors = useColors();
  const tint = tone && colors[`${tone}Tint`];
  const look = [
    useStyles().card,
    { gap: space[gap] },
    !!tint && { backgroundColor: tint, borderColor: tint },
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable namedByContent onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  );
}

/** One card around `ListRow`s. Each row draws the line above it, and the first one's is cut off. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (Children.toArray(children).length === 0) return null;
  return (
    <View style={[styles.card, styles.rows]}>
      <View style={styles.firstLineHidden}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  rows: { paddingVertical: 0, overflow: 'hidden' },
  firstLineHidden: { marginTop: -1 },
}));
