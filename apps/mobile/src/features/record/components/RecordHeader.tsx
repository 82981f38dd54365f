import { ageOn, dateIn, heightText, type Profile, SEX_NAMES, weekOfCare } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, BackButton, Column, Row, ScreenHeader, Text } from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useIsWide } from '../../../theme/index.ts';

function formatFacts(member: Profile, now: string, medicine?: string): string {
  const today = dateIn(now, member.timeZone);
  return [
    ageOn(today, member.dob),
    SEX_NAMES[member.sex],
    heightText(member.heightCm, 'metric'),
    `Week ${weekOfCare(member, today)}`,
    // Non-breaking spaces keep the amount on one line with its unit.
    medicine?.replaceAll(' ', '\u00A0'),
  ]
    .filter(Boolean)
    .join(' · ');
}

interface RecordHeaderProps {
  member?: Profile;
  medicine?: string;
  onBack?: () => void;
  /** The tabs. */
  children: ReactNode;
}

export function RecordHeader({ member, medicine, onBack, children }: RecordHeaderProps): ReactNode {
  const { now } = useMoment();
  const isWide = useIsWide();
  if (!member) return onBack && <ScreenHeader title="Member" onBack={onBack} />;
  if (!isWide) {
    return (
      <>
        <ScreenHeader
          title={member.displayName}
          caption={formatFacts(member, now, medicine)}
          onBack={onBack}
        />
        {children}
      </>
    );
  }
  return (
    <Row wrap gap="md">
      <Row gap="md" style={styles.person}>
        {onBack && <BackButton onPress={onBack} />}
        <Avatar name={member.displayName} size={52} />
        <Column style={styles.shrinks}>
          <Text variant="subtitle" role="heading">
            {member.displayName}
          </Text>
          <Text variant="secondary" color="muted">
            {formatFacts(member, now, medicine)}
          </Text>
        </Column>
      </Row>
      <View style={styles.tabs}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Beside the name the tabs keep their own width, and on a line of their own they fill it.
  person: { flexGrow: 100, flexShrink: 1 },
  tabs: { flexGrow: 1, flexShrink: 1 },
  shrinks: { flexShrink: 1 },
});
