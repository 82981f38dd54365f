import { createApi, LOG_TYPES, momentIn, plusMs } from '@stepwell/domain';
import { onTestFinished } from 'vitest';
import { OwnerStorage } from '../../apps/mobile/src/services/ownerStorage.ts';
import { MemberData } from '../../apps/mobile/src/services/sync/memberData.ts';
import { memoryStore } from '../../apps/mobile/src/services/device/memoryStore.fixture.ts';

/** The app's real sync engine, on a link that can be 'up', 'down' or 'losing replies'. */
export class Phone {
  link = 'up';
  skewMs = 0;
  store = memoryStore();

  constructor(clinic, member) {
    Object.assign(this, { clinic, member });
    this.restart();
    onTestFinished(() => this.data.close());
  }

  get logs() {
    return this.data.logs;
  }

  restart() {
    this.data?.close();
    const present = () => momentIn(plusMs(this.clinic.clock.now(), this.skewMs), 'UTC');
    this.data = new MemberData(
      new OwnerStorage(this.store, this.member.id),
      createApi(request => this.send(request)),
      present,
    );
  }

  async send({ method, url, body }) {
    if (this.link === 'down') throw new Error('No signal');
    const response = await this.member.send(method, url, body && JSON.parse(body));
    if (method !== 'GET') await this.onPushed?.(JSON.parse(body));
    if (method !== 'GET' && this.link === 'losing replies') throw new Error('The reply was lost');
    return response;
  }

  /** Syncs over this kind of link, and then goes offline, so that nothing else leaves unasked. */
  async sync(link = 'up') {
    this.link = 'down';
    await this.data.sync.catchUp();
    this.link = link;
    await this.data.sync.catchUp();
    this.link = 'down';
    return this;
  }

  everything() {
    return LOG_TYPES.flatMap(type => this.logs.list(type));
  }
}
