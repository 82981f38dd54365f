import type { Feature } from '../../navigation/index.ts';
import { RefusedChanges } from './components/RefusedChanges.tsx';

export const logs: Feature = { slots: { todayNotices: [RefusedChanges] } };
