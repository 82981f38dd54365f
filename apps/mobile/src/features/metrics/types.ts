import type { MetricType, PlainDate, Units } from '@stepwell/domain';
import type { ComponentType, ReactNode } from 'react';
import type { Glyph } from '../../components/index.ts';
import type { Entry } from '../../hooks/index.ts';
import type { ColorName } from '../../theme/index.ts';

/** The member's days, in the units of whoever is looking. */
export interface Viewpoint {
  today: PlainDate;
  timeZone: string;
  units: Units;
}

export interface EntrySheetProps<T extends MetricType> {
  /** Absent for a new one. */
  entry?: Entry<T>;
  /** Names the entry when the member is asked whether to delete it. */
  description: string;
  onClose: () => void;
}

/** What sets one tracker apart. Its tile, page, history and staff section are all drawn from this. */
export interface Tracker<T extends MetricType> {
  type: T;
  title: string;
  icon: Glyph;
  color: ColorName;
  /** The plural, as in "drinks". */
  noun: string;
  /** As in "Log water". */
  action: string;
  invitation: string;
  /** Below the title of an empty history. */
  hint: string;
  /** For trackers that share a type of log. */
  includes?: (entry: Entry<T>) => boolean;
  describe: (entry: Entry<T>, view: Viewpoint) => { amount?: string; detail?: string };
  /** Absent, the chart covers all time. */
  chartDays?: number;
  chart: (entries: Entry<T>[], view: Viewpoint) => ReactNode;
  Sheet: ComponentType<EntrySheetProps<T>>;
}
