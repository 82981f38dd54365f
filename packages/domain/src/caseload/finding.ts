import type { Instant } from '../time/index.ts';

/** What a rule has found in a member's record. The caseload keeps it as a flag. */
export interface Finding {
  /** As in `missed_dose`. */
  kind: string;
  /** Names the cause, such as the dose's date. A resolved flag returns only when this changes. */
  evidence: string;
  /** An urgent flag e-mails the doctor and clears only by hand. */
  urgency: 'urgent' | 'today' | 'follow_up';
  /** Why, in a few words: "Missed dose 22 Mar". */
  text: string;
  audience: ('doctor' | 'coach')[];
}

export interface Assessment {
  findings: Finding[];
  /** When time alone could next change the findings. */
  recheckAt?: Instant;
}
