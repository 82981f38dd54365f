import { assignmentAudit } from './assignmentAudit.ts';
import { caseload } from './caseload.ts';
import { challenges } from './challenges.ts';
import { chat } from './chat.ts';
import { consultations } from './consultations.ts';
import { drafts } from './drafts.ts';
import { metrics } from './metrics.ts';
import { nutrition } from './nutrition.ts';
import { plans } from './plans.ts';
import { platform } from './platform.ts';
import { prescribing } from './prescribing.ts';
import { support } from './support.ts';
import { treatment } from './treatment.ts';
import { weight } from './weight.ts';

export const migrations = [
  platform,
  weight,
  prescribing,
  treatment,
  caseload,
  drafts,
  plans,
  consultations,
  chat,
  support,
  nutrition,
  metrics,
  challenges,
  assignmentAudit,
];
