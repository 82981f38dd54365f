import type { HealthStore } from '../features/metrics/service/deviceHealth.types.ts';
import type { Notifier } from '../features/reminders/service/notifier.types.ts';
import type { Files } from '../services/device/files.types.ts';
import type { Vault } from '../services/device/vault.types.ts';
import type { OpenSocket } from '../services/socket.ts';

/** All that the app needs from outside. `STEPWELL_PORTS` names a module that supplies others. */
export interface Ports {
  serverUrl: string;
  vault: Vault;
  notifier: Notifier;
  healthStore: HealthStore;
  files: Files;
  openSocket: OpenSocket;
}
