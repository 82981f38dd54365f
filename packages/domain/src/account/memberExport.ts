import { z } from 'zod';
import { Id } from '../api/index.ts';
import { Role } from '../auth/index.ts';
import { ChatMessage, Thread } from '../chat/index.ts';
import { ConsultationDetail } from '../consultations/index.ts';
import { LOG_TYPES, type LogType } from '../logs/index.ts';
import { DiaryComment } from '../nutrition/index.ts';
import { CarePlan, DietPlan, PlanDecision, ProgressReview } from '../plans/index.ts';
import { MedicalHistory, Prescription } from '../prescribing/index.ts';
import { Profile } from '../profile/index.ts';
import { CallBack } from '../support/index.ts';
import { Instant, PlainDate } from '../time/index.ts';
import { Dose } from '../treatment/index.ts';
import { Milestone } from '../weight/index.ts';

/** The list in an export that holds each type of log. */
export const EXPORTED_LOGS = {
  weight: 'weightEntries',
  dose: 'doseAnswers',
  symptom: 'symptomLogs',
  supply: 'supplyLogs',
  reminder: 'reminders',
  acknowledgement: 'acknowledgements',
  food: 'foods',
  meal: 'mealLogs',
  measurement: 'measurements',
  water: 'waterLogs',
  sleep: 'sleepLogs',
  activity: 'activityLogs',
} as const satisfies Record<LogType, string>;

/** A consultation with its signed note, which is part of the member's record. */
export const RecordedVisit = ConsultationDetail.pick({
  id: true,
  userId: true,
  doctorId: true,
  doctorName: true,
  slotStart: true,
  slotEnd: true,
  mode: true,
  status: true,
  link: true,
  topic: true,
  reason: true,
  replacesId: true,
  cancelCause: true,
  cancelReason: true,
  outcome: true,
  summary: true,
  notes: true,
  signedBy: true,
  signedAt: true,
  additions: true,
});
export type RecordedVisit = z.infer<typeof RecordedVisit>;

const User = z.object({
  id: Id,
  role: Role,
  email: z.string(),
  displayName: z.string(),
  createdAt: Instant,
});

/** Kept for the doctor even if the member then edits or deletes the check-in. */
const UrgentReport = z.object({
  id: z.string(),
  date: PlainDate,
  symptom: z.string(),
  severity: z.string().nullable(),
});

const ChallengeEntry = z.object({
  challengeId: Id,
  title: z.string(),
  userId: Id,
  displayName: z.string(),
  progress: z.number(),
  joinedAt: Instant,
});

const AuditLine = z.object({
  at: Instant,
  actorId: Id,
  actorName: z.string().nullable(),
  action: z.string(),
  allowed: z.boolean(),
});

/** What the server keeps in order to run the account. Tokens and codes never leave it. */
const Housekeeping = z.object({
  lastSyncedAt: Instant.nullable(),
  signIns: z.array(z.object({ expiresAt: Instant })),
  codeRequests: z.array(z.object({ createdAt: Instant, wrongTries: z.int() })),
  queuedMail: z.array(z.object({ kind: z.string(), sendAt: Instant })),
});

/** An export without its logs. */
export const ExportedRecords = z.object({
  exportedAt: Instant,
  /** Names what only staff can read. */
  omitted: z.array(z.string()),
  user: User,
  /** Null before onboarding. */
  profile: Profile.nullable(),
  medicalHistories: z.array(MedicalHistory),
  milestones: z.array(Milestone),
  prescriptions: z.array(Prescription),
  /** Every dose, due and missed ones too. `doseAnswers` holds what the member entered. */
  doseLogs: z.array(Dose),
  urgentReports: z.array(UrgentReport),
  reportReceipts: z.array(z.object({ reportId: z.string(), seenAt: Instant })),
  carePlans: z.array(CarePlan),
  dietPlans: z.array(DietPlan),
  planChecks: z.array(PlanDecision),
  reviews: z.array(ProgressReview),
  consultations: z.array(RecordedVisit),
  threads: z.array(Thread.pick({ id: true, memberId: true, staffId: true, kind: true })),
  messages: z.array(ChatMessage),
  diaryComments: z.array(DiaryComment),
  callBacks: z.array(CallBack.omit({ memberName: true, agentName: true })),
  challengeEntries: z.array(ChallengeEntry),
  auditLog: z.array(AuditLine),
  housekeeping: Housekeeping,
});
export type ExportedRecords = z.infer<typeof ExportedRecords>;

/** Each also has its type's own fields. */
const Logs = z.array(z.looseObject({ id: z.string(), userId: Id, editedAt: Instant }));

export const MemberExport = ExportedRecords.extend(
  Object.fromEntries(LOG_TYPES.map(type => [EXPORTED_LOGS[type], Logs])) as Record<
    (typeof EXPORTED_LOGS)[LogType],
    typeof Logs
  >,
);
