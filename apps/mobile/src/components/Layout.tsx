import type { ReactNode, Ref } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { type Space, space, useColors } from '../theme/index.ts';

export interface LayoutProps extends ViewProps {
  ref?: Ref<View>;
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: LayoutProps): ReactNode {
  return (
    <View
      style={[
        { gap: gap && space[gap], alignItems: align, justifyContent: justify },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().hairline }} />;
}
