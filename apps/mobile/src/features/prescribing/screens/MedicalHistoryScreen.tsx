import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../../components/index.ts';
import { useProfile } from '../../../hooks/index.ts';
import { HistoryForm } from '../components/HistoryForm.tsx';
import { useHistoryVersions } from '../hooks/useHistory.ts';

export function MedicalHistoryScreen(): ReactNode {
  const versions = useHistoryVersions(useProfile().userId);
  if (versions.data) return <HistoryForm history={versions.data.items.at(-1)} />;
  return (
    <Screen title="Medical history">
      <Loaded query={versions}>{() => null}</Loaded>
    </Screen>
  );
}
