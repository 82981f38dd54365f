import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Loaded, Row, Screen, Segments } from '../../../components/index.ts';
import { useMemberProfile, useSession } from '../../../hooks/index.ts';
import { useFeatures, useNavigator } from '../../../navigation/index.ts';
import { isNotFound } from '../../../services/http.ts';
import { useMedicineSummary } from '../../prescribing/hooks/usePrescribing.ts';
import { ActionsBar, ActionsColumn } from './RecordActions.tsx';
import { RecordHeader } from './RecordHeader.tsx';
import { RecordOverview } from './RecordOverview.tsx';

/** In a narrower window, a third column would squeeze the timeline. */
const THREE_COLUMNS_FROM = 1240;

interface MemberRecordProps {
  memberId: string;
  /** From the `tab` parameter of the screen that shows the record. */
  tab?: string;
  onBack?: () => void;
}

/** Member detail. It knows other features only by their slots and record tabs. */
export function MemberRecord({ memberId, tab, onBack }: MemberRecordProps): ReactNode {
  const navigator = useNavigator();
  const { role } = useSession().account;
  const hasColumn = useWindowDimensions().width >= THREE_COLUMNS_FROM;
  const profile = useMemberProfile(memberId);
  const member = isNotFound(profile.error) ? undefined : profile.data;

  const tabs = useFeatures()
    .flatMap(({ recordTabs = [] }) => recordTabs)
    .filter(({ roles }) => roles.includes(role));
  const chosen = tabs.find(({ name }) => name === tab);

  return (
    <Row grow align="stretch" style={{ gap: 0 }}>
      <Screen
        header={
          <RecordHeader member={member} medicine={useMedicineSummary(memberId)} onBack={onBack}>
            <Segments<string>
              label="Record"
              options={{
                overview: 'Overview',
                ...Object.fromEntries(tabs.map(({ name, title }) => [name, title])),
              }}
              value={chosen?.name ?? 'overview'}
              onChange={name => navigator.setParams({ tab: name })}
            />
          </RecordHeader>
        }
        footer={member && !chosen && !hasColumn && <ActionsBar member={member} />}
      >
        <Loaded query={profile} skeleton={[88, 320, 200]}>
          {loaded =>
            chosen ? (
              <chosen.component member={loaded} />
            ) : (
              <RecordOverview member={loaded} besideColumn={hasColumn} />
            )
          }
        </Loaded>
      </Screen>
      {member && hasColumn && <ActionsColumn member={member} />}
    </Row>
  );
}
