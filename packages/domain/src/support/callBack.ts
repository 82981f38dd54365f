import { z } from 'zod';
import { Id, optional, PhoneNumber, Problem, text } from '../api/index.ts';
import { nearestOpening, type OpeningHours, type OpenSpan } from '../chat/index.ts';
import { HOUR_MS, Instant, MINUTE_MS, plusMs } from '../time/index.ts';

const WINDOW_MS = 2 * HOUR_MS;
const LEAST_NOTICE_MS = 15 * MINUTE_MS;
const HOLD_MS = HOUR_MS;
const DAYS_OFFERED = 3;
export const MOST_CALL_ATTEMPTS = 3;

const CallTopic = z.enum(['app', 'account', 'consultation', 'other'], 'Choose a topic.');
export const CALL_TOPIC_NAMES: Record<z.infer<typeof CallTopic>, string> = {
  app: 'Using the app',
  account: 'My account',
  consultation: 'A booking',
  other: 'Something else',
};

export const CallBackRequest = z.object({
  phone: PhoneNumber,
  topic: CallTopic,
  note: optional(text(300)),
  windowStart: z.string('Choose a time.').min(1, 'Choose a time.').pipe(Instant),
});
export type CallBackRequest = z.infer<typeof CallBackRequest>;

export const CallBack = z.object({
  id: Id,
  memberId: Id,
  memberName: z.string(),
  phone: z.string(),
  topic: CallTopic,
  note: z.string().nullable(),
  windowStart: Instant,
  windowEnd: Instant,
  status: z.enum(['requested', 'claimed', 'reached', 'unreached', 'cancelled']),
  agentId: Id.nullable(),
  agentName: z.string().nullable(),
  /** After this a colleague can take the claim over, so that an absent agent strands nobody. */
  heldUntil: Instant.nullable(),
  /** Calls that went unanswered. */
  attempts: z.int(),
  lastCalledAt: Instant.nullable(),
  createdAt: Instant,
});
export type CallBack = z.infer<typeof CallBack>;

export const CallOutcome = z.enum(['reached', 'no_answer'], 'Choose reached or no answer.');
export type CallOutcome = z.infer<typeof CallOutcome>;

export type CallBackState = Pick<
  CallBack,
  'status' | 'agentId' | 'heldUntil' | 'attempts' | 'lastCalledAt' | 'windowStart'
>;

/** Two-hour windows on the next three days that the clinic is open. */
export function callBackWindows(hours: OpeningHours, now: Instant): OpenSpan[] {
  const earliestEnd = plusMs(now, LEAST_NOTICE_MS);
  const windows: OpenSpan[] = [];
  for (let day = 0, after = earliestEnd; day < DAYS_OFFERED; day++) {
    const opening = nearestOpening(hours, after);
    for (let from = opening.from; from < opening.to; from = plusMs(from, WINDOW_MS)) {
      const fullEnd = plusMs(from, WINDOW_MS);
      windows.push({ from, to: fullEnd < opening.to ? fullEnd : opening.to });
    }
    after = opening.to;
  }
  return windows.filter(({ to }) => to > earliestEnd);
}

export function isCallBackOpen({ status }: CallBackState): boolean {
  return status === 'requested' || status === 'claimed';
}

export function canClaimCallBack(callBack: CallBackState, now: Instant): boolean {
  return isCallBackOpen(callBack) && (callBack.heldUntil ?? now) <= now;
}

function requireOpen(callBack: CallBackState): void {
  if (!isCallBackOpen(callBack))
    throw Problem.conflict('call_back_closed', 'This call back is already done or cancelled.');
}

export function claimCallBack(
  callBack: CallBackState,
  agentId: string,
  now: Instant,
): Partial<CallBackState> {
  requireOpen(callBack);
  if (callBack.agentId !== agentId && !canClaimCallBack(callBack, now))
    throw Problem.conflict('already_claimed', 'A colleague has already claimed this call back.');
  // Shorter than a window, so that a colleague can still call at the time the member chose.
  const heldUntil = plusMs(callBack.windowStart > now ? callBack.windowStart : now, HOLD_MS);
  return { status: 'claimed', agentId, heldUntil };
}

export function cancelCallBack(callBack: CallBackState): Partial<CallBackState> {
  requireOpen(callBack);
  return { status: 'cancelled' };
}

/** An unanswered call goes back to the queue, until the attempts run out. */
export function afterCall(
  callBack: CallBackState,
  agentId: string,
  outcome: CallOutcome,
  lastCalledAt: Instant,
): Partial<CallBackState> {
  requireOpen(callBack);
  if (callBack.agentId !== agentId)
    throw Problem.conflict('not_claimed', 'Claim this call back before you log its outcome.');
  if (outcome === 'reached') return { lastCalledAt, status: 'reached' };
  // A call before the member's window does not use up an attempt.
  const attempts = callBack.attempts + (lastCalledAt < callBack.windowStart ? 0 : 1);
  return attempts < MOST_CALL_ATTEMPTS
    ? { lastCalledAt, attempts, status: 'requested', agentId: null, heldUntil: null }
    : { lastCalledAt, attempts, status: 'unreached' };
}

/** What the support thread says after a call. */
export function callOutcomeText({ status }: CallBackState, agentName: string): string {
  if (status === 'reached') return `${agentName} called back and got through.`;
  return status === 'unreached'
    ? `${agentName} called back, with no answer after ${MOST_CALL_ATTEMPTS} tries. Write here or request another call.`
    : `${agentName} called back, with no answer. We will try again.`;
}
