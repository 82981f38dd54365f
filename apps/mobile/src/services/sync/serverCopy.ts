import { dateOfLog, type LogRecord, type LogType } from '@stepwell/domain';
import type { Folder } from '../ownerStorage.ts';
import { createSortKey, DayIndex, getRecordId, type LogSlice, type SortKey } from './dayIndex.ts';

interface StoredRecord {
  /** Tombstones are kept too, so that a new record with the same id is stamped after the delete. */
  record: LogRecord;
  sortKey?: SortKey;
}

/** A tombstone has none. */
export function getSortKey(record: LogRecord, timeZone: string): SortKey | undefined {
  return record.deleted ? undefined : createSortKey(dateOfLog(record, timeZone) ?? '', record.id);
}

/** One type's records as the server last gave them. Each is parsed when it is first read. */
export class ServerCopy {
  private readonly parsed = new Map<string, StoredRecord | undefined>();
  private readonly index: DayIndex;
  private readonly prefix: string;

  constructor(
    private readonly storage: Folder,
    type: LogType,
  ) {
    this.prefix = `logs/${type}/record/`;
    this.index = new DayIndex(storage, `logs/${type}/index/`);
  }

  get(id: string): LogRecord | undefined {
    return this.load(id)?.record;
  }

  listSortKeys(slice: LogSlice): SortKey[] {
    // A crash in `putAll` can leave a sort key that its record never got.
    return this.index.list(slice).filter(key => this.load(getRecordId(key))?.sortKey === key);
  }

  /** Includes tombstones, and scans every key on the device. */
  listAll(): LogRecord[] {
    return this.storage.keys(this.prefix).flatMap(id => this.get(id) ?? []);
  }

  /** After a crash in here the records come again, because the cursor and the outbox move later. */
  putAll(records: LogRecord[], timeZone: string): void {
    const updates = records.map(record => ({ record, sortKey: getSortKey(record, timeZone) }));
    this.index.update(
      records.flatMap(({ id }) => this.load(id)?.sortKey ?? []),
      updates.flatMap(({ sortKey }) => sortKey ?? []),
    );
    for (const stored of updates) {
      this.storage.write(this.prefix + stored.record.id, stored);
      this.parsed.set(stored.record.id, stored);
    }
  }

  private load(id: string): StoredRecord | undefined {
    if (!this.parsed.has(id)) this.parsed.set(id, this.storage.read(this.prefix + id));
    return this.parsed.get(id);
  }
}
