import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, useIsWide } from '../../theme/index.ts';
import { Column } from '../Layout.tsx';

interface SplitViewProps {
  list: ReactNode;
  /** The detail pane. It is rendered only in a wide window. */
  children: ReactNode;
  listId?: string;
  detailId?: string;
}

export function SplitView({ list, children, listId, detailId }: SplitViewProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      <Column id={listId} grow={!isWide} style={isWide && styles.list}>
        {list}
      </Column>
      {isWide && (
        <Column id={detailId} grow justify="center">
          {children}
        </Column>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: 316, borderRightWidth: 1, borderColor: colors.hairline },
}));
