import { type Api, BATCH_LIMIT, logRoutes } from '@stepwell/domain';
import { createStore } from 'zustand/vanilla';
import type { Folder } from '../ownerStorage.ts';
import type { LogStore } from './logStore.ts';
import type { ProfileStore } from './profileStore.ts';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;
const CURSOR = 'cursor';

interface Cursor {
  since: number;
  epoch?: string;
  /** The history has been fetched to its end at least once. */
  complete?: boolean;
}

/** Fetches what is new, and sends what is unsent in order. It never gives up on a record. */
export class SyncEngine {
  readonly state = createStore(() => ({ failures: 0, hasHistory: false }));
  private running?: Promise<void>;
  private wanted = false;
  private wasAway = true;
  private stopped = false;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly cache: Folder,
    private readonly api: Api,
    private readonly logs: LogStore,
    private readonly profile: ProfileStore,
  ) {
    this.state.setState({ hasHistory: this.cursor().complete ?? false });
  }

  /** Resolves once everything has been tried, and never rejects: a failure is retried with backoff. */
  catchUp(): Promise<void> {
    this.wasAway = true;
    return this.syncLogs();
  }

  /** The short round, for when only logs can have changed. */
  syncLogs(): Promise<void> {
    this.wanted = true;
    return (this.running ??= this.run());
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.retry);
  }

  private async run(): Promise<void> {
    clearTimeout(this.retry);
    try {
      // Lets the edits of one tap leave together.
      await Promise.resolve();
      while (this.wanted && !this.stopped) {
        this.wanted = false;
        if (this.wasAway) await this.getBearings();
        await this.push();
        await this.pull();
      }
      this.state.setState({ failures: 0 });
    } catch {
      this.retryLater();
    }
    this.running = undefined;
  }

  private async getBearings(): Promise<void> {
    this.wasAway = false;
    // The profile goes first, because the server judges "today" by its time zone.
    await this.profile.sync();
    // A push would raise a restored server's revision, and hide that it had gone back.
    if (this.logs.unsent().length > 0) await this.pull();
  }

  private async push(): Promise<void> {
    const waiting = this.logs.unsent().filter(({ unsent }) => !unsent.refusal);
    for (let start = 0; start < waiting.length; start += BATCH_LIMIT) {
      const changes = waiting.slice(start, start + BATCH_LIMIT);
      const { results } = await this.api(logRoutes.push, { body: { changes } });
      this.logs.settle(changes, results);
    }
  }

  private async pull(): Promise<void> {
    if (!this.profile.state.getState().profile) return;
    const before = this.cursor();
    const { items, revision, more, epoch } = await this.api(logRoutes.pull, {
      query: { since: before.since },
    });
    const restored = revision < before.since || epoch !== (before.epoch ?? epoch);
    if (restored) this.logs.queueEverything();
    else this.logs.receive(items);

    const complete = before.complete === true || !more;
    this.cache.write(CURSOR, { since: restored ? 0 : revision, epoch, complete } satisfies Cursor);
    this.state.setState({ hasHistory: complete });
    if (restored) this.wanted = true;
    else if (more && !this.stopped) await this.pull();
  }

  private cursor(): Cursor {
    return this.cache.read<Cursor>(CURSOR) ?? { since: 0 };
  }

  private retryLater(): void {
    this.wasAway = true;
    const { failures } = this.state.getState();
    this.state.setState({ failures: failures + 1 });
    // Jitter keeps a clinic's phones from all returning at once after an outage.
    const waitMs =
      Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (1 + Math.random() / 2);
    if (!this.stopped) this.retry = setTimeout(() => void this.catchUp(), waitMs);
  }
}
