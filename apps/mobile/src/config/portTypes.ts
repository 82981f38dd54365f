import type { OpenChatTransport } from '../features/chat/service/chatTransport.ts';
import type { HealthStore } from '../features/metrics/service/deviceHealth.types.ts';
import type { Notifier } from '../features/reminders/service/notifier.types.ts';
import type { Files } from '../services/device/files.types.ts';
import type { Vault } from '../services/device/vault.types.ts';

/** All that the app needs from outside. `STEPWELL_PORTS` names a module that supplies others. */
export interface Ports {
  serverUrl: string;
  vault: Vault;
  notifier: Notifier;
  healthStore: HealthStore;
  files: Files;
  openChatTransport: OpenChatTransport;
}
