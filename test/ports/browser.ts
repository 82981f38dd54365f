import { ports as real } from '../../apps/mobile/src/config/ports.ts';
import { steeredHealth } from './steeredHealth.ts';
import { notifier } from './notifier.ts';

export const ports = { ...real, notifier, healthStore: steeredHealth };

// Browser tests read and steer the stand-ins through this.
globalThis.testPorts = ports;
