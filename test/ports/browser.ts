import { features } from '../../apps/mobile/src/app/features.ts';
import { ports as real } from '../../apps/mobile/src/config/ports.ts';
import { listScreenPaths } from '../support/screenPaths.js';
import { notifier } from './notifier.ts';
import { steeredHealth } from './steeredHealth.ts';

export const ports = { ...real, notifier, healthStore: steeredHealth };

// Browser tests read and steer the stand-ins through this.
globalThis.testPorts = ports;
globalThis.listScreenPaths = role => listScreenPaths(features, role);
