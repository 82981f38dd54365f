import type { LogRecord, LogType } from '@stepwell/domain';
import { sort } from 'd3-array';
import type { Folder } from '../ownerStorage.ts';

export interface Unsent {
  /** Its place in the queue. */
  turn: number;
  /** Why the server would not take it. It then waits for the member to fix or discard it. */
  refusal?: string;
}

/** A record and its pending flag are one value, so a crash cannot part them. */
export type UnsentRecord = LogRecord & { unsent: Unsent };

export type Identity = Pick<LogRecord, 'type' | 'id'>;

const keyOf = ({ type, id }: Identity): string => `log/${type}/${id}`;

/** The latest unsent change to each record. */
export class Outbox {
  private readonly records = new Map<string, UnsentRecord>();
  private lastTurn = 0;

  constructor(private readonly folder: Folder) {
    for (const record of folder
      .keys('log/')
      .flatMap(key => folder.read<UnsentRecord>(`log/${key}`) ?? [])) {
      this.records.set(keyOf(record), record);
      this.lastTurn = Math.max(this.lastTurn, record.unsent.turn);
    }
  }

  inOrder(): UnsentRecord[] {
    return sort(this.records.values(), ({ unsent }) => unsent.turn);
  }

  listByType(type: LogType): UnsentRecord[] {
    return [...this.records.values()].filter(record => record.type === type);
  }

  get(identity: Identity): UnsentRecord | undefined {
    return this.records.get(keyOf(identity));
  }

  put(change: LogRecord, refusal?: string): void {
    const record = { ...change, unsent: { turn: ++this.lastTurn, refusal } };
    this.folder.write(keyOf(record), record);
    this.records.set(keyOf(record), record);
  }

  remove(identity: Identity): void {
    this.folder.remove(keyOf(identity));
    this.records.delete(keyOf(identity));
  }
}
