import type { LogRecord, LogType } from '@stepwell/domain';
import type { Folder } from '../ownerStorage.ts';

// Tombstones are kept, so that a new record with the same id is stamped later than the delete.
const DELETED = 'deleted';

interface Held {
  day: string;
  record?: LogRecord;
}

/** One type's records as the server last gave them. The key holds the day, so listing parses nothing. */
export class ServerCopy {
  private readonly held = new Map<string, Held>();
  private readonly prefix: string;

  constructor(
    private readonly folder: Folder,
    type: LogType,
  ) {
    this.prefix = `log/${type}/`;
    for (const key of folder.keys(this.prefix)) {
      const [day = '', id = ''] = key.split('/');
      this.held.set(id, { day });
    }
  }

  /** `day/id` of every live record. */
  places(): string[] {
    return [...this.held]
      .filter(([, { day }]) => day !== DELETED)
      .map(([id, { day }]) => `${day}/${id}`);
  }

  all(): LogRecord[] {
    return [...this.held.keys()].flatMap(id => this.get(id) ?? []);
  }

  get(id: string): LogRecord | undefined {
    const held = this.held.get(id);
    return held && (held.record ??= this.folder.read(`${this.prefix}${held.day}/${id}`));
  }

  // After a crash between these two steps the record comes again: the cursor and the outbox move later.
  put(record: LogRecord, liveDay: string): void {
    const day = record.deleted ? DELETED : liveDay;
    const before = this.held.get(record.id);
    if (before && before.day !== day)
      this.folder.remove(`${this.prefix}${before.day}/${record.id}`);
    this.folder.write(`${this.prefix}${day}/${record.id}`, record);
    this.held.set(record.id, { day, record });
  }
}
