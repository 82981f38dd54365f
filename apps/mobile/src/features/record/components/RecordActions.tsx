import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RowCard, Section } from '../../../components/index.ts';
import { type OfMember, Slot } from '../../../navigation/index.ts';
import { space, themedStyles } from '../../../theme/index.ts';

export function RecordRows({ member }: OfMember): ReactNode {
  return (
    <RowCard>
      <Slot name="recordRows" member={member} />
    </RowCard>
  );
}

/** Under the thumb, however long the page is. It scrolls sideways when the buttons do not fit. */
export function ActionsBar({ member }: OfMember): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.buttons}
    >
      <Slot name="recordActions" member={member} />
    </ScrollView>
  );
}

export function ActionsColumn({ member }: OfMember): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.column, { paddingTop: top, paddingBottom: bottom }]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sections}>
        <Section title="Actions">
          <Slot name="recordActions" member={member} />
        </Section>
        <RecordRows member={member} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: { marginHorizontal: -space.lg },
  buttons: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.lg },
  column: {
    width: 288,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.rail,
  },
  sections: { gap: space.lg, padding: space.lg },
}));
