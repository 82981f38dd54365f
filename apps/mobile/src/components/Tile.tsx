import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, space, useFontScale } from '../theme/index.ts';
import { IconButton } from './Button.tsx';
import { Card } from './Card.tsx';
import { type Glyph, IconDisc } from './Icon.tsx';
import { Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface TileProps {
  title: string;
  icon: Glyph;
  color: ColorName;
  onPress: () => void;
  /** A shortcut in the corner that logs one more. */
  add?: { label: string; onPress: () => void };
  /** Three to a row, not two. */
  small?: boolean;
  /** "Log your first …", shown in place of the children. */
  invitation?: string | false;
  children?: ReactNode;
}

/** One tracker on Today. Tiles share a wrapping row. */
export function Tile({
  title,
  icon,
  color,
  onPress,
  add,
  small,
  invitation,
  children,
}: TileProps): ReactNode {
  const narrow = small && !invitation;
  const flexBasis = (narrow ? 100 : 156) * useFontScale();
  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>
      <Card onPress={onPress} gap="xs" style={[styles.card, narrow && styles.narrow]}>
        <Row gap={narrow ? 'xs' : 'sm'} style={styles.heading}>
          <IconDisc icon={icon} color={color} size={narrow ? 28 : 32} />
          <Text variant="overline" color="muted">
            {title}
          </Text>
        </Row>
        {invitation ? (
          <Text variant="label" weight="semibold" color="accent">
            {invitation}
          </Text>
        ) : (
          children
        )}
      </Card>
      {add && (
        <View style={styles.add}>
          <IconButton icon={Plus} look="plain" {...add} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  narrow: { padding: space.md },
  heading: { marginBottom: space.xs },
  add: { position: 'absolute', top: 11, right: space.xxs },
});
