import type { Finding } from './finding.ts';
import type { StoredFlag } from './flag.ts';

type FoundFlag = Pick<StoredFlag, 'reader' | 'kind' | 'evidence' | 'urgency' | 'text'>;

interface FlagChanges<F> {
  raised: FoundFlag[];
  reworded: F[];
  cleared: F[];
}

// Turning urgent is news in itself, even to someone who has resolved the milder flag.
function identityOf({ reader, kind, evidence, urgency }: FoundFlag): string {
  return JSON.stringify([reader, kind, evidence, urgency === 'urgent']);
}

/** What must change for a member's stored flags to agree with what the rules find now. */
export function reconcileFlags<F extends StoredFlag>(
  stored: readonly F[],
  findings: readonly Finding[],
): FlagChanges<F> {
  const found = new Map(
    findings
      .flatMap(({ audience, ...finding }) => audience.map(reader => ({ ...finding, reader })))
      .map(flag => [identityOf(flag), flag]),
  );
  // Resolved flags are kept, and so hold back any finding with the same evidence.
  const known = new Set(stored.map(identityOf));
  const unresolved = stored.filter(({ resolvedAt }) => !resolvedAt);
  return {
    raised: [...found.values()].filter(flag => !known.has(identityOf(flag))),
    reworded: unresolved.flatMap(flag => {
      const { text, urgency } = found.get(identityOf(flag)) ?? flag;
      return text === flag.text && urgency === flag.urgency ? [] : { ...flag, text, urgency };
    }),
    cleared: unresolved.filter(flag => flag.urgency !== 'urgent' && !found.has(identityOf(flag))),
  };
}
