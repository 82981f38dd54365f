import Bell from 'lucide-react-native/icons/bell';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { type ReactNode, useState } from 'react';
import { Button, Card, EmptyState, IconButton, Loaded, Screen } from '../../../components/index.ts';
import { useProfile } from '../../../hooks/index.ts';
import { PermissionBanner } from '../../reminders/components/PermissionBanner.tsx';
import { ReminderSheet } from '../../reminders/components/ReminderSheet.tsx';
import { useDoseReminder } from '../../reminders/hooks/useDoseReminder.ts';
import { DoseLadder } from '../components/DoseLadder.tsx';
import { DoseSheet } from '../components/DoseSheet.tsx';
import { BetweenDoses, UnwellCard } from '../components/HelpRows.tsx';
import { PrescriptionCard } from '../components/PrescriptionCard.tsx';
import { PrescriptionNewsCard } from '../components/PrescriptionNewsCard.tsx';
import { RecentDoses } from '../components/RecentDoses.tsx';
import type { DoseRequest } from '../hooks/useDoseForm.ts';
import { useFirstSteps } from '../hooks/useFirstSteps.ts';
import { useTreatment } from '../hooks/useTreatment.ts';

function NoPrescription(): ReactNode {
  const { text, action } = useFirstSteps();
  return (
    <Card>
      <EmptyState icon={Stethoscope} title="No prescription yet" text={text}>
        {action && <Button {...action} />}
      </EmptyState>
    </Card>
  );
}

export function TreatmentScreen(): ReactNode {
  const query = useTreatment();
  const { onGlp1 } = useProfile();
  const reminder = useDoseReminder();
  const [request, setRequest] = useState<DoseRequest>();
  const [isSettingTime, setIsSettingTime] = useState(false);
  const treatment = query.data;
  const current = treatment?.current;

  return (
    <Screen
      caption={current && `Prescribed by ${current.doctorName}`}
      title="Treatment"
      actions={
        <IconButton icon={Bell} label="Dose reminder" onPress={() => setIsSettingTime(true)} />
      }
    >
      {/* A reminder opens this screen, so a change must not wait on Today. */}
      <PrescriptionNewsCard />
      <Loaded query={query} skeleton={[200, 180]}>
        {loaded =>
          current ? (
            <>
              <PrescriptionCard treatment={loaded} current={current} onOpen={setRequest} />
              {current.status === 'active' && reminder.enabled && <PermissionBanner />}
              <DoseLadder treatment={loaded} />
            </>
          ) : (
            <NoPrescription />
          )
        }
      </Loaded>
      <UnwellCard />
      {treatment && <RecentDoses treatment={treatment} onOpen={setRequest} />}
      <BetweenDoses isOnMedicine={!!current || onGlp1} />
      {treatment && request && (
        <DoseSheet treatment={treatment} request={request} onClose={() => setRequest(undefined)} />
      )}
      {isSettingTime && (
        <ReminderSheet reminder={reminder} onClose={() => setIsSettingTime(false)} />
      )}
    </Screen>
  );
}
