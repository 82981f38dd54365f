import type { ReactNode } from 'react';
import { radius, space, themedStyles, useIsWide } from '../theme/index.ts';
import { Avatar } from './Avatar.tsx';
import { Column } from './Layout.tsx';
import { Touchable } from './Touchable.tsx';

interface PersonRowProps {
  /** For the avatar's initials. */
  name: string;
  /** The row's detail is open in the `SplitView`. */
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A row in the list pane of a `SplitView`. */
export function PersonRow({ name, isSelected, onPress, children }: PersonRowProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <Touchable
      namedByContent
      aria-current={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isWide && styles.wide, isSelected && styles.selected]}
    >
      <Avatar name={name} tone={isSelected ? 'accent' : 'muted'} size={42} />
      <Column grow gap="xs">
        {children}
      </Column>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  wide: { marginHorizontal: -space.sm, paddingHorizontal: space.md, borderRadius: radius.button },
  selected: { backgroundColor: colors.accentTint },
}));
