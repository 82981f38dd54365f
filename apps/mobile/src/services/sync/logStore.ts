import {
  type ChangeResult,
  checkChange,
  type Log,
  LOG_TYPES,
  type LogInput,
  type LogRecord,
  type LogType,
  type Moment,
  stampAfter,
} from '@stepwell/domain';
import { group } from 'd3-array';
import { createStore } from 'zustand/vanilla';
import type { OwnerStorage } from '../ownerStorage.ts';
import { getRecordId, type LogSlice, selectSlice, type SortKey } from './dayIndex.ts';
import { type Identity, Outbox, type Unsent, type UnsentRecord } from './outbox.ts';
import { getSortKey, ServerCopy } from './serverCopy.ts';

const FORMAT_KEY = 'logs/format';
const FORMAT_VERSION = 2;

/** A log as screens see it. */
export type Entry<T extends LogType> = Log<T> & { type: T; unsent?: Unsent };

/** The member's logs: the outbox laid over the server's copy, so a pull never hides an unsent edit. */
export class LogStore {
  /** Counts the changes to each type, for screens to subscribe to. */
  readonly versions = createStore<Partial<Record<LogType, number>>>(() => ({}));
  private readonly outbox: Outbox;
  private readonly serverCopies = new Map<LogType, ServerCopy>();

  constructor(
    private readonly storage: OwnerStorage,
    private readonly present: () => Moment,
    private readonly onEdit?: () => void,
  ) {
    this.outbox = new Outbox(storage.unsent);
    this.migrateStorage();
  }

  /** Oldest first. */
  list<T extends LogType>(type: T, slice: LogSlice = {}): Entry<T>[] {
    return this.listSortKeys(type, slice).flatMap(key => this.get(type, getRecordId(key)) ?? []);
  }

  get<T extends LogType>(type: T, id: string): Entry<T> | undefined {
    const record = this.newest(type, id);
    return record?.deleted ? undefined : (record as Entry<T> | undefined);
  }

  /** Throws the `Problem` that the server would answer with. */
  save<T extends LogType>(type: T, id: string, fields: LogInput<T>): void {
    this.saveAll(type, [{ ...fields, id }]);
  }

  /** Saves all or, if one is invalid, none. */
  saveAll<T extends LogType>(type: T, logs: (LogInput<T> & { id: string })[]): void {
    this.edit(logs.map(log => ({ ...log, type, deleted: false })));
  }

  remove(type: LogType, id: string): void {
    this.edit([{ type, id, deleted: true }]);
  }

  unsent(): UnsentRecord[] {
    return this.outbox.inOrder();
  }

  /** Tries again at once, even if the change was refused. */
  resend(identity: Identity): void {
    const record = this.outbox.get(identity);
    if (record?.unsent.refusal) this.outbox.put(record);
    this.show([identity]);
    this.onEdit?.();
  }

  /** Gives up an unsent change. The server's version shows again. */
  discard(record: Identity): void {
    this.outbox.remove(record);
    this.show([record]);
  }

  /** A result clears only the edit that it answers: a later one stays in the queue. */
  settle(sent: UnsentRecord[], results: ChangeResult[]): void {
    this.keep(results.flatMap(({ record }) => record ?? []));
    sent.forEach((change, index) => {
      const { record, problem } = results[index] ?? {};
      if (this.outbox.get(change) !== change) return;
      if (record) this.outbox.remove(change);
      else this.outbox.put(change, problem?.detail ?? 'The server did not answer for this record.');
    });
    this.show(sent);
  }

  receive(records: LogRecord[]): void {
    this.keep(records);
    this.show(records);
  }

  /** After the server is restored from a backup, it may lack anything that the phone holds. */
  queueEverything(): void {
    const held = LOG_TYPES.flatMap(type => this.getServerCopy(type).listAll());
    for (const record of held) {
      if (!this.outbox.get(record)) this.outbox.put(record);
    }
    this.show(held);
  }

  /** Format 1 kept each record under `log/type/day/id`. Running this again after a crash is safe. */
  private migrateStorage(): void {
    const { cache } = this.storage;
    if (cache.read(FORMAT_KEY) === FORMAT_VERSION) return;
    const keys = cache.keys('log/').map(key => `log/${key}`);
    this.keep(keys.flatMap(key => cache.read<LogRecord>(key) ?? []));
    for (const key of keys) cache.remove(key);
    cache.write(FORMAT_KEY, FORMAT_VERSION);
  }

  private listSortKeys(type: LogType, slice: LogSlice): SortKey[] {
    const unsent = this.outbox.listByType(type);
    // Each unsent change can hide one of the server's records, so that many more are read.
    const last = slice.last && slice.last + unsent.length;
    const serverKeys = this.getServerCopy(type).listSortKeys({ ...slice, last });
    if (unsent.length === 0) return serverKeys;

    const { timeZone } = this.present();
    const unsentIds = new Set(unsent.map(({ id }) => id));
    const sortKeys = [
      ...serverKeys.filter(key => !unsentIds.has(getRecordId(key))),
      ...unsent.flatMap(record => getSortKey(record, timeZone) ?? []),
    ];
    return selectSlice(sortKeys.sort(), slice);
  }

  private edit(changes: Pick<LogRecord, 'type' | 'id' | 'deleted'>[]): void {
    const moment = this.present();
    const records = changes.map(change =>
      checkChange(
        {
          ...change,
          editedAt: stampAfter(this.newest(change.type, change.id)?.editedAt, moment.now),
        },
        moment,
      ),
    );
    for (const record of records) this.outbox.put(record);
    this.show(records);
    this.onEdit?.();
  }

  private keep(records: LogRecord[]): void {
    const { timeZone } = this.present();
    for (const [type, ofType] of group(records, record => record.type))
      this.getServerCopy(type).putAll(ofType, timeZone);
  }

  private newest(type: LogType, id: string): LogRecord | undefined {
    return this.outbox.get({ type, id }) ?? this.getServerCopy(type).get(id);
  }

  private show(changed: Identity[]): void {
    if (changed.length === 0) return;
    this.versions.setState(versions =>
      Object.fromEntries(changed.map(({ type }) => [type, (versions[type] ?? 0) + 1])),
    );
  }

  private getServerCopy(type: LogType): ServerCopy {
    const copy = this.serverCopies.get(type) ?? new ServerCopy(this.storage.cache, type);
    this.serverCopies.set(type, copy);
    return copy;
  }
}
