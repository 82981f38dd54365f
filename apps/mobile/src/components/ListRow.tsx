import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, themedStyles, useIsTextLarge } from '../theme/index.ts';
import { Icon } from './Icon.tsx';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';
import { Touchable } from './Touchable.tsx';

interface ListRowProps {
  title: string;
  detail?: string | null;
  start?: ReactNode;
  end?: ReactNode;
  /** Below the detail. */
  children?: ReactNode;
  /** Below the row and outside its touch area, so it can hold a control such as `SyncMark`. */
  footer?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  start,
  end,
  children,
  footer,
  onPress,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const isEndBelow = useIsTextLarge();
  const content = (
    <>
      {start}
      <Column grow gap="xxs">
        <Text weight="semibold">{title}</Text>
        {!!detail && (
          <Text variant="secondary" color="muted">
            {detail}
          </Text>
        )}
        {children}
        {isEndBelow && !!end && <Row>{end}</Row>}
      </Column>
      {!isEndBelow && end}
    </>
  );
  return (
    <View style={styles.lined}>
      {onPress ? (
        <Touchable namedByContent onPress={() => onPress()} style={styles.row}>
          {content}
          <Icon icon={ChevronRight} color="faint" size={18} />
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {footer}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  lined: { borderTopWidth: 1, borderColor: colors.hairline },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.md,
  },
}));
