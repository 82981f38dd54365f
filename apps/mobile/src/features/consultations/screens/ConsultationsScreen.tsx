import type { ReactNode } from 'react';
import { OnlineButton, Screen } from '../../../components/index.ts';
import { useSession } from '../../../hooks/index.ts';
import { useNavigator } from '../../../navigation/index.ts';
import { VisitLists } from '../components/VisitLists.tsx';

export function ConsultationsScreen(): ReactNode {
  const navigator = useNavigator();
  return (
    <Screen
      title="Consultations"
      footer={
        <OnlineButton
          text="Book a consultation"
          onPress={() => navigator.navigate('BookConsultation')}
        />
      }
    >
      <VisitLists
        memberId={useSession().account.userId}
        invitation="Book a time to meet your doctor by video or phone."
        onPressOffer={({ id }) => navigator.navigate('BookConsultation', { slotId: id })}
      />
    </Screen>
  );
}
