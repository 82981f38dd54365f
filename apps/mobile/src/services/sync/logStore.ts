import {
  type ChangeResult,
  checkChange,
  type DateRange,
  dateOfLog,
  type Log,
  LOG_TYPES,
  type LogInput,
  type LogRecord,
  type LogType,
  type Moment,
  stampAfter,
} from '@stepwell/domain';
import { createStore } from 'zustand/vanilla';
import type { OwnerStorage } from '../ownerStorage.ts';
import { DayIndex } from './dayIndex.ts';
import { type Identity, Outbox, type Unsent, type UnsentRecord } from './outbox.ts';
import { ServerCopy } from './serverCopy.ts';

/** A log as screens see it. */
export type Entry<T extends LogType> = Log<T> & { type: T; unsent?: Unsent };

/** Any of: a first day, a last day, and how many of the newest to keep. */
export type LogSlice = Partial<DateRange> & { last?: number };

interface Shelf {
  copy: ServerCopy;
  index: DayIndex;
}

/** The member's logs: the outbox laid over the server's copy, so a pull never hides an unsent edit. */
export class LogStore {
  /** Counts the changes to each type, for screens to subscribe to. */
  readonly versions = createStore<Partial<Record<LogType, number>>>(() => ({}));
  private readonly outbox: Outbox;
  private readonly shelves = new Map<LogType, Shelf>();

  constructor(
    private readonly storage: OwnerStorage,
    private readonly present: () => Moment,
    private readonly onEdit?: () => void,
  ) {
    this.outbox = new Outbox(storage.unsent);
  }

  /** Oldest first. */
  list<T extends LogType>(type: T, slice: LogSlice = {}): Entry<T>[] {
    return this.shelf(type)
      .index.ids(slice)
      .flatMap(id => this.get(type, id) ?? []);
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
    const held = LOG_TYPES.flatMap(type => this.shelf(type).copy.all());
    for (const record of held) {
      if (!this.outbox.get(record)) this.outbox.put(record);
    }
    this.show(held);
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
    for (const record of records)
      this.shelf(record.type).copy.put(record, dateOfLog(record, timeZone) ?? '');
  }

  private newest(type: LogType, id: string): LogRecord | undefined {
    return this.outbox.get({ type, id }) ?? this.shelf(type).copy.get(id);
  }

  private show(changed: Identity[]): void {
    if (changed.length === 0) return;
    this.reindex(changed);
    this.versions.setState(versions =>
      Object.fromEntries(changed.map(({ type }) => [type, (versions[type] ?? 0) + 1])),
    );
  }

  private reindex(changed: Identity[]): void {
    const { timeZone } = this.present();
    for (const { type, id } of changed) {
      const record = this.newest(type, id);
      if (!record || record.deleted) this.shelf(type).index.remove(id);
      else this.shelf(type).index.put(id, dateOfLog(record, timeZone) ?? '');
    }
  }

  private shelf(type: LogType): Shelf {
    let shelf = this.shelves.get(type);
    if (!shelf) {
      const copy = new ServerCopy(this.storage.cache, type);
      shelf = { copy, index: new DayIndex(copy.places()) };
      this.shelves.set(type, shelf);
      this.reindex(this.unsent().filter(record => record.type === type));
    }
    return shelf;
  }
}
