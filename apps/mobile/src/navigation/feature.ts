import type { PlainDate, Profile, Role } from '@stepwell/domain';
import type { ComponentType } from 'react';
import type { Glyph } from '../components/index.ts';
import type { Ports } from '../config/portTypes.ts';
import type { ScreenParams, TabParams } from './routes.ts';

interface Destination<Name> {
  name: Name;
  /** Its address in a browser, under /app/. */
  path: string;
  /** A tab's label, and the browser's title. */
  title: string;
  roles: Role[];
  component: ComponentType;
}

export interface TabEntry extends Destination<keyof TabParams> {
  icon: Glyph;
  useBadge?: () => number;
}

export interface OfMember {
  member: Profile;
}

/** The places where a screen that gathers several features shows their parts, with each part's props. */
export interface Slots {
  /** Mounted for as long as a member, or one of the staff, is signed in. */
  memberOverlay: object;
  staffOverlay: object;
  /** Today, from top to bottom: the dose card, things to act on, `Tile`s, and `ListRow`s. */
  todayLead: object;
  todayNotices: object;
  todayTiles: object;
  todayRows: object;
  /** Sections of the Care team tab, below the threads. */
  care: object;
  /** `ListRow`s at the foot of the Weight tab. */
  weightRows: object;
  /** `ListRow`s in a member's Settings, and in the Account tab of staff. */
  settingsRows: object;
  staffAccountRows: object;
  /** Member detail: cards above and below the timeline, `ListRow`s, `Button`s, and sections of Logs. */
  recordNotices: OfMember;
  recordCards: OfMember;
  recordRows: OfMember;
  recordActions: OfMember;
  recordLogs: OfMember;
}

export interface RecordTab {
  /** As it stands in the address. */
  name: string;
  title: string;
  roles: Role[];
  component: ComponentType<OfMember>;
}

export interface TimelineMark {
  kind: 'taken' | 'skipped' | 'missed' | 'due' | 'mildSymptom' | 'strongSymptom' | 'plan' | 'visit';
  date: PlainDate;
  /** What the read-out says: "Nausea, mild". */
  text: string;
  /** Drawn inside a plan's mark: "v2". */
  badge?: string;
}

/** What a feature adds to the app. The navigator and the gathering screens know nothing else of it. */
export interface Feature {
  tabs?: TabEntry[];
  screens?: Destination<keyof ScreenParams>[];
  slots?: { [Name in keyof Slots]?: ComponentType<Slots[Name]>[] };
  recordTabs?: RecordTab[];
  /** For the treatment timeline of a member or their staff. Marks before `from` may be left out. */
  useTimelineMarks?: (member: Profile, from?: PlainDate) => TimelineMark[];
  /** Clears what the feature has left with the system, when its owner signs out or is deleted. */
  onLeave?: (ports: Ports) => Promise<void>;
}
