import {
  countOf,
  DAY_MS,
  type FlagSummary,
  type FlagUrgency,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  type Moment,
  msBetween,
} from '@stepwell/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { Glyph } from '../../../components/index.ts';
import type { Tone } from '../../../theme/index.ts';

const LOOKS: Record<FlagUrgency, { icon: Glyph; tone: Tone }> = {
  urgent: { icon: TriangleAlert, tone: 'danger' },
  today: { icon: CircleAlert, tone: 'danger' },
  follow_up: { icon: Clock, tone: 'warning' },
};

export function flagLook({ urgency }: FlagSummary): { icon: Glyph; tone: Tone } {
  return LOOKS[urgency];
}

export function syncText(lastSyncedAt: Instant | null, { now }: Moment): string {
  if (!lastSyncedAt) return 'Phone has not synced yet';
  const ms = msBetween(lastSyncedAt, now);
  if (ms < MINUTE_MS) return 'Phone synced just now';
  if (ms < HOUR_MS) return `Phone synced ${Math.floor(ms / MINUTE_MS)} min ago`;
  if (ms < DAY_MS) return `Phone synced ${Math.floor(ms / HOUR_MS)} h ago`;
  return `Phone synced ${countOf(Math.floor(ms / DAY_MS), 'day')} ago`;
}
