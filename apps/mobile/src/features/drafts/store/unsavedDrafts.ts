import { type DraftValues, Problem } from '@stepwell/domain';
import { createStore } from 'zustand/vanilla';

export interface DraftAddress {
  authorId: string;
  memberId: string;
  key: string;
}

export interface UnsavedDraft extends DraftAddress {
  /** Null once discarded. */
  values: DraftValues | null;
  /** The last attempt to save it did not get through. */
  failed?: boolean;
  /** Why the server will not take it. It is tried again only after an edit. */
  refusal?: string;
}

export function isAt(address: DraftAddress): (draft: DraftAddress) => boolean {
  return ({ authorId, memberId, key }) =>
    authorId === address.authorId && memberId === address.memberId && key === address.key;
}

const REFUSALS = [400, 403, 404, 413];

/** Writing that the server does not have yet. */
export class UnsavedDrafts {
  readonly state = createStore<{ drafts: UnsavedDraft[] }>(() => ({ drafts: [] }));
  private queue: Promise<unknown> = Promise.resolve();
  private saving?: Promise<void>;

  keep(address: DraftAddress, values: DraftValues | null): void {
    this.replace(address, { ...address, values, failed: this.find(address)?.failed });
  }

  /** Sends one author's drafts. While a round is under way, asking again adds nothing. */
  saveAll(authorId: string, send: (draft: UnsavedDraft) => Promise<void>): Promise<void> {
    return (this.saving ??= this.inTurn(async () => {
      for (const draft of this.state.getState().drafts) {
        if (draft.authorId === authorId && !draft.refusal) await this.save(draft, send);
      }
      this.saving = undefined;
    }));
  }

  /** Takes turns with saving, or a save that arrived late would bring the draft back. */
  publish<T>(address: DraftAddress, work: () => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      const result = await work();
      this.replace(address);
      return result;
    });
  }

  private async save(
    draft: UnsavedDraft,
    send: (draft: UnsavedDraft) => Promise<void>,
  ): Promise<void> {
    let outcome: Pick<UnsavedDraft, 'failed' | 'refusal'> = { failed: false };
    try {
      await send(draft);
    } catch (error) {
      const refused = error instanceof Problem && REFUSALS.includes(error.status);
      outcome = { failed: true, refusal: refused ? error.message : undefined };
    }
    const latest = this.find(draft);
    // An answer settles only the text that was sent, not what has been typed since.
    if (latest === draft)
      this.replace(draft, outcome.failed ? { ...draft, ...outcome } : undefined);
    else if (latest) this.replace(latest, { ...latest, failed: outcome.failed });
  }

  private inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = this.queue.then(work);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private find(address: DraftAddress): UnsavedDraft | undefined {
    return this.state.getState().drafts.find(isAt(address));
  }

  private replace(address: DraftAddress, next?: UnsavedDraft): void {
    this.state.setState(({ drafts }) => ({
      drafts: drafts.filter(draft => !isAt(address)(draft)).concat(next ?? []),
    }));
  }
}

/** Outlives a sign-in, so that an expired one loses nothing. In memory: staff devices store no member's data. */
export const unsavedDrafts = new UnsavedDrafts();
