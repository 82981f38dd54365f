import { spanWithout, type TimeSpan, toInstant } from '@stepwell/domain';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';
import type { HealthStore } from './deviceHealth.types.ts';

const RECORD_TYPES = ['Steps', 'SleepSession'] as const;
// The library has no name for this stage.
const AWAKE_IN_BED = 7;
const AWAKE = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];
const MOST_PAGES = 10;

// The library takes one request for permission at a time.
let openRequest: Promise<unknown> | undefined;

async function isReady(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function mayRead(type: (typeof RECORD_TYPES)[number]): Promise<boolean> {
  const granted = await getGrantedPermissions();
  return granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === type);
}

// Android writes as many decimals as a time has, and instants must compare as text.
function spanOf({ startTime, endTime }: { startTime: string; endTime: string }): TimeSpan {
  return { start: toInstant(Date.parse(startTime)), end: toInstant(Date.parse(endTime)) };
}

function asleepIn(session: RecordResult<'SleepSession'>): TimeSpan[] {
  const awake = session.stages?.filter(({ stage }) => AWAKE.includes(stage)) ?? [];
  return spanWithout(spanOf(session), awake.map(spanOf));
}

export const deviceHealth: HealthStore = {
  name: 'Health Connect',
  openSettings: openHealthConnectSettings,

  async access() {
    if (!(await isReady())) return 'absent';
    return (await mayRead('Steps')) || (await mayRead('SleepSession')) ? 'granted' : 'none';
  },

  async requestAccess() {
    if (!(await isReady())) return;
    openRequest ??= requestPermission(
      RECORD_TYPES.map(recordType => ({ accessType: 'read', recordType })),
    ).finally(() => (openRequest = undefined));
    await openRequest;
  },

  async steps({ start, end }) {
    if (!(await mayRead('Steps'))) return undefined;
    const { COUNT_TOTAL } = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: { operator: 'between', startTime: start, endTime: end },
    });
    return COUNT_TOTAL || undefined;
  },

  async asleep({ start, end }) {
    if (!(await mayRead('SleepSession'))) return [];
    const spans: TimeSpan[] = [];
    let pageToken: string | undefined;
    for (let pages = 0; pages < MOST_PAGES; pages++) {
      const page = await readRecords('SleepSession', {
        timeRangeFilter: { operator: 'between', startTime: start, endTime: end },
        ...(pageToken && { pageToken }),
      });
      spans.push(...page.records.flatMap(asleepIn));
      pageToken = page.pageToken;
      if (!pageToken) break;
    }
    return spans;
  },
};
