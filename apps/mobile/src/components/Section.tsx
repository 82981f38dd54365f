import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index.ts';
import { Column, Row } from './Layout.tsx';
import { Text } from './Text.tsx';

interface SectionProps {
  title: string;
  /** Usually a `LinkButton`. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row style={styles.heading}>
        <Text variant="overline" color="muted" role="heading" aria-level={2} grow>
          {title}
        </Text>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: space.sm, paddingHorizontal: space.xs, zIndex: 1 },
  // The action keeps its full touch height without pushing the heading apart.
  action: { maxWidth: '60%', marginVertical: -space.md },
});
