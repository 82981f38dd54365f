import { UNITS_NAMES } from '@stepwell/domain';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import {
  IconDisc,
  ListRow,
  RowCard,
  Screen,
  Section,
  Segments,
} from '../../../components/index.ts';
import { useMemberData, useProfile } from '../../../hooks/index.ts';
import { Slot, useNavigator } from '../../../navigation/index.ts';
import { SignOutButton } from '../../auth/components/SignOutButton.tsx';
import { DeleteAccountButton } from '../components/DeleteAccountButton.tsx';
import { ExportRows } from '../components/ExportRows.tsx';
import { IdentityCard } from '../components/IdentityCard.tsx';
import { ProfileRow } from '../components/ProfileRow.tsx';
import { SummaryRow } from '../components/SummaryRow.tsx';

export function SettingsScreen(): ReactNode {
  const navigator = useNavigator();
  const member = useProfile();
  const { profile } = useMemberData();
  return (
    <Screen title="Settings">
      <IdentityCard displayName={member.displayName} email={member.email}>
        <ProfileRow />
      </IdentityCard>
      <RowCard>
        <Slot name="settingsRows" />
      </RowCard>
      <Section title="Units">
        <Segments
          label="Units"
          options={UNITS_NAMES}
          value={member.units}
          onChange={units => profile.edit({ units })}
        />
      </Section>
      <Section title="Your record">
        <RowCard>
          <SummaryRow member={member} />
          <ExportRows />
          <ListRow
            title="Who opened my record"
            detail="Each time that staff looked at it"
            start={<IconDisc icon={Eye} color="sleep" />}
            onPress={() => navigator.navigate('Openings')}
          />
        </RowCard>
      </Section>
      <Section title="Account">
        <SignOutButton />
        <DeleteAccountButton />
      </Section>
    </Screen>
  );
}
