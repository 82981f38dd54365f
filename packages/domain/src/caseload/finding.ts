import { z } from 'zod';
import type { Instant } from '../time/index.ts';

/** Most pressing first. */
export const FlagUrgency = z.enum(['urgent', 'today', 'follow_up']);
export type FlagUrgency = z.infer<typeof FlagUrgency>;

export type FlagReader = 'doctor' | 'coach';

/** What a rule has found in a member's record. The caseload keeps it as a flag. */
export interface Finding {
  /** As in `missed_dose`. The Caseload's filter reads it as "Missed dose". */
  kind: string;
  /** Names the cause, such as the dose's date. A resolved flag returns only when this changes. */
  evidence: string;
  /** An urgent flag e-mails the doctor and clears only by hand. */
  urgency: FlagUrgency;
  /** Why, in a few words: "Missed dose 22 Mar". */
  text: string;
  audience: FlagReader[];
}

export interface Assessment {
  findings: Finding[];
  /** When time alone could next change the findings. */
  recheckAt?: Instant;
}
