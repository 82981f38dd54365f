import {
  dayAndTime,
  OPENING_PAUSE_MINUTES,
  type RecordOpening,
  ROLE_NAMES,
} from '@stepwell/domain';
import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import {
  Avatar,
  Banner,
  EmptyState,
  LatestRows,
  ListRow,
  Loaded,
  Screen,
  Text,
} from '../../../components/index.ts';
import { useMoment } from '../../../hooks/index.ts';
import { useOpenings } from '../hooks/useOpenings.ts';

function OpeningRow({ at, staffName, role }: RecordOpening): ReactNode {
  const moment = useMoment();
  return (
    <ListRow
      title={staffName}
      detail={`${ROLE_NAMES[role]} · ${dayAndTime(at, moment)}`}
      start={<Avatar name={staffName} />}
    >
      {(role === 'admin' || role === 'support') && (
        <Text variant="caption" color="muted">
          Sees your name, e-mail and care team, and no health data
        </Text>
      )}
    </ListRow>
  );
}

export function OpeningsScreen(): ReactNode {
  return (
    <Screen title="Who opened my record">
      <Banner
        tone="accent"
        icon={ShieldCheck}
        text={`Only your doctor, a doctor covering for them and your coach can open your health record. Looks less than ${OPENING_PAUSE_MINUTES} minutes apart count as one.`}
      />
      <Loaded query={useOpenings()}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Eye}
              title="Nobody yet"
              text="When someone opens your record, their name and the time show here."
            />
          ) : (
            <LatestRows
              items={[...items].reverse()}
              noun="openings"
              renderRow={opening => <OpeningRow key={opening.staffId + opening.at} {...opening} />}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
