import { account } from '../features/account/index.ts';
import { admin } from '../features/admin/index.ts';
import { caseload } from '../features/caseload/index.ts';
import { challenges } from '../features/challenges/index.ts';
import { chat } from '../features/chat/index.ts';
import { consultations } from '../features/consultations/index.ts';
import { imports } from '../features/imports/index.ts';
import { logs } from '../features/logs/index.ts';
import { metrics } from '../features/metrics/index.ts';
import { nutrition } from '../features/nutrition/index.ts';
import { plans } from '../features/plans/index.ts';
import { prescribing } from '../features/prescribing/index.ts';
import { record } from '../features/record/index.ts';
import { reminders } from '../features/reminders/index.ts';
import { support } from '../features/support/index.ts';
import { today } from '../features/today/index.ts';
import { treatment } from '../features/treatment/index.ts';
import { weight } from '../features/weight/index.ts';
import type { Feature } from '../navigation/index.ts';

/** Tabs, and the parts of each slot, show in this order. */
export const features: readonly Feature[] = [
  today,
  caseload,
  record,
  logs,
  weight,
  treatment,
  prescribing,
  reminders,
  plans,
  nutrition,
  metrics,
  chat,
  consultations,
  support,
  challenges,
  imports,
  admin,
  account,
];
