import { openSocketTransport } from '../features/chat/service/chatTransport.ts';
import { deviceHealth } from '../features/metrics/service/deviceHealth';
import { notifier } from '../features/reminders/service/notifier';
import { files } from '../services/device/files';
import { vault } from '../services/device/vault';
import type { Ports } from './portTypes.ts';
import { serverUrl } from './serverUrl';

export const ports: Ports = {
  serverUrl,
  vault,
  notifier,
  healthStore: deviceHealth,
  files,
  openChatTransport: openSocketTransport,
};
