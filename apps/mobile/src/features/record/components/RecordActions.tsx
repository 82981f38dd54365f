import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Row, RowCard, Section } from '../../../components/index.ts';
import { type OfMember, Slot } from '../../../navigation/index.ts';
import { space, themedStyles } from '../../../theme/index.ts';

export function RecordRows({ member }: OfMember): ReactNode {
  return (
    <RowCard>
      <Slot name="recordRows" member={member} />
    </RowCard>
  );
}

/** Under the thumb, however long the page is. One line scrolls sideways, and expands to show all. */
export function ActionsBar({ member }: OfMember): ReactNode {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const buttons = <Slot name="recordActions" member={member} />;
  return (
    <Row align="flex-end">
      {isExpanded ? (
        <Column gap="sm" grow>
          {buttons}
        </Column>
      ) : (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.buttons}
        >
          {buttons}
        </ScrollView>
      )}
      <IconButton
        icon={isExpanded ? ChevronDown : Ellipsis}
        label={isExpanded ? 'Fewer actions' : 'All actions'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Row>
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
  buttons: { flexGrow: 1, gap: space.sm },
  column: {
    width: 288,
    borderLeftWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.rail,
  },
  sections: { gap: space.lg, padding: space.lg },
}));
