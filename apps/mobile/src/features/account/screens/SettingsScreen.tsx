import { UNITS_NAMES } from '@stepwell/domain';
import type { ReactNode } from 'react';
import { RowCard, Screen, Section, Segments } from '../../../components/index.ts';
import { useMemberData, useProfile } from '../../../hooks/index.ts';
import { Slot } from '../../../navigation/index.ts';
import { SignOutButton } from '../../auth/components/SignOutButton.tsx';
import { IdentityCard } from '../components/IdentityCard.tsx';

export function SettingsScreen(): ReactNode {
  const { displayName, email, units } = useProfile();
  const { profile } = useMemberData();
  return (
    <Screen title="Settings">
      <IdentityCard displayName={displayName} email={email} />
      <Section title="Units">
        <Segments
          label="Units"
          options={UNITS_NAMES}
          value={units}
          onChange={chosen => profile.edit({ units: chosen })}
        />
      </Section>
      <RowCard>
        <Slot name="settingsRows" />
      </RowCard>
      <SignOutButton />
    </Screen>
  );
}
