import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LIST_WINDOW_SIZE, space } from '../../theme/index.ts';
import { Column } from '../Layout.tsx';
import { FormScrollView } from './FormScrollView.tsx';
import { type FrameProps, ScreenFrame, useContentStyle } from './ScreenFrame.tsx';

/** A scrolling page. */
export function Screen({ children, ...frame }: FrameProps): ReactNode {
  const content = useContentStyle(!!frame.footer);
  return (
    <ScreenFrame {...frame}>
      <FormScrollView contentContainerStyle={[content, styles.spaced]} tabIndex={0}>
        {children}
      </FormScrollView>
    </ScreenFrame>
  );
}

interface ListScreenProps<Item> extends FrameProps {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  empty?: ReactElement;
  onEndReached?: () => void;
}

/** A page for a list of any length, which draws only the rows in view. `children` go above it. */
export function ListScreen<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  onEndReached,
  children,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const content = useContentStyle(!!frame.footer);
  return (
    <ScreenFrame {...frame}>
      <FlatList
        windowSize={LIST_WINDOW_SIZE}
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={
          children ? <Column style={[styles.spaced, styles.above]}>{children}</Column> : null
        }
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={content}
        tabIndex={0}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  spaced: { gap: space.md },
  above: { marginBottom: space.md },
});
