import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useIsWide } from '../theme/index.ts';
import { Column, Divider } from './Layout.tsx';
import { Section } from './Section.tsx';

interface GroupedRowProps {
  /** Only the first row of a group has one. */
  heading?: string;
  headingAction?: ReactNode;
  isLast: boolean;
  children: ReactNode;
}

/** `headings` has each row's group heading, in the list's order. */
export function getGroupProps(
  headings: readonly (string | undefined)[],
  index: number,
): Pick<GroupedRowProps, 'heading' | 'isLast'> {
  const heading = headings[index];
  return {
    heading: headings[index - 1] === heading ? undefined : heading,
    isLast: headings[index + 1] !== heading,
  };
}

/** A long list draws only the rows in view, so each draws its own slice of the group's card. */
export function GroupedRow({
  heading,
  headingAction,
  isLast,
  children,
}: GroupedRowProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <Column gap="sm" style={isLast && styles.apart}>
      {!!heading && <Section title={heading} action={headingAction} />}
      <View style={!isWide && [styles.slice, !!heading && styles.top, isLast && styles.bottom]}>
        {!isWide && !heading && <Divider />}
        {children}
      </View>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  apart: { marginBottom: space.sm },
  slice: {
    paddingHorizontal: space.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
