import type { Api, Moment } from '@stepwell/domain';
import type { OwnerStorage } from '../ownerStorage.ts';
import { LogStore } from './logStore.ts';
import { ProfileStore } from './profileStore.ts';
import { SyncEngine } from './syncEngine.ts';

/** What a member writes, which lives on the phone first. */
export class MemberData {
  readonly logs: LogStore;
  readonly profile: ProfileStore;
  readonly sync: SyncEngine;

  constructor(
    readonly storage: OwnerStorage,
    api: Api,
    present: () => Moment,
  ) {
    this.logs = new LogStore(storage, present, () => void this.sync.syncLogs());
    this.profile = new ProfileStore(storage, api, present, () => void this.sync.catchUp());
    this.sync = new SyncEngine(storage.cache, api, this.logs, this.profile);
  }

  unsentCount(): number {
    return this.logs.unsent().length + (this.profile.hasUnsentEdit() ? 1 : 0);
  }

  close(): void {
    this.sync.stop();
    this.storage.cache.close();
    this.storage.unsent.close();
  }
}
