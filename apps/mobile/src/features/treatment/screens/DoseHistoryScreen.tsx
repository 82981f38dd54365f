import { doseTally, pastDoses } from '@stepwell/domain';
import Syringe from 'lucide-react-native/icons/syringe';
import { type ReactNode, useState } from 'react';
import { EmptyState, ListScreen, Loaded } from '../../../components/index.ts';
import { useMoment, useProfile } from '../../../hooks/index.ts';
import { OwnDoseRow } from '../components/DoseRow.tsx';
import { DoseSheet } from '../components/DoseSheet.tsx';
import type { DoseRequest } from '../hooks/useDoseForm.ts';
import { useDoses } from '../hooks/useDoses.ts';
import { useTreatment } from '../hooks/useTreatment.ts';

export function DoseHistoryScreen(): ReactNode {
  const moment = useMoment();
  const treatment = useTreatment().data;
  const query = useDoses(useProfile().userId);
  const doses = pastDoses(query.data ?? [], treatment?.moment.now ?? moment.now).reverse();
  const { taken, outOf } = doseTally(doses);
  const [request, setRequest] = useState<DoseRequest>();
  return (
    <>
      <ListScreen
        title="Dose history"
        caption={outOf > 0 ? `${taken} of ${outOf} taken` : undefined}
        items={doses}
        keyOf={({ id }) => id}
        renderItem={dose => <OwnDoseRow dose={dose} moment={moment} onOpen={setRequest} />}
        empty={
          <Loaded query={query}>
            {() => (
              <EmptyState
                icon={Syringe}
                title="No doses yet"
                text="Each dose shows here once it falls due."
              />
            )}
          </Loaded>
        }
      />
      {treatment && request && (
        <DoseSheet treatment={treatment} request={request} onClose={() => setRequest(undefined)} />
      )}
    </>
  );
}
