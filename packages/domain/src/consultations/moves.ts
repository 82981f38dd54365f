import { Problem } from '../api/index.ts';
import type { Role } from '../auth/index.ts';
import type { Instant } from '../time/index.ts';
import type { Consultation, ConsultationStatus } from './consultation.ts';

/** `clinic` is the server, acting by itself. */
export type VisitMover = Role | 'clinic';

interface Move {
  /** The states that allow it, each with who may make it. */
  from: Partial<Record<ConsultationStatus, VisitMover[]>>;
  to: ConsultationStatus;
  when: 'before the start' | 'from the start' | 'any time';
}

const MOVES = {
  request: { from: { offered: ['member'] }, to: 'requested', when: 'before the start' },
  withdraw: { from: { offered: ['doctor'] }, to: 'cancelled', when: 'before the start' },
  confirm: { from: { requested: ['doctor'] }, to: 'confirmed', when: 'before the start' },
  decline: { from: { requested: ['doctor'] }, to: 'cancelled', when: 'before the start' },
  expire: { from: { requested: ['clinic'] }, to: 'cancelled', when: 'from the start' },
  cancel: {
    from: {
      offered: ['doctor'],
      requested: ['member', 'doctor', 'clinic'],
      confirmed: ['member', 'doctor', 'clinic'],
    },
    to: 'cancelled',
    when: 'before the start',
  },
  reschedule: { from: { confirmed: ['member'] }, to: 'confirmed', when: 'before the start' },
  changeLink: { from: { confirmed: ['doctor'] }, to: 'confirmed', when: 'any time' },
  handOver: {
    from: { requested: ['clinic'], confirmed: ['clinic'] },
    to: 'requested',
    when: 'before the start',
  },
  sign: { from: { confirmed: ['doctor'] }, to: 'done', when: 'from the start' },
  addToNote: { from: { done: ['doctor'] }, to: 'done', when: 'any time' },
} satisfies Record<string, Move>;

export type VisitAction = keyof typeof MOVES;

type Standing = Pick<Consultation, 'status' | 'slotStart'>;

const STATE_WORDS: Record<ConsultationStatus, string> = {
  offered: 'Nobody has requested this slot.',
  requested: 'This consultation is waiting for the doctor’s answer.',
  confirmed: 'This consultation is confirmed.',
  done: 'This consultation is done, and its note is signed.',
  cancelled: 'This consultation has been cancelled.',
};

function refusalOf(
  { status, slotStart }: Standing,
  action: VisitAction,
  mover: VisitMover,
  now: Instant,
): [code: string, detail: string] | undefined {
  const { from, when }: Move = MOVES[action];
  if (!from[status]?.includes(mover))
    return ['wrong_state', `That cannot be done now. ${STATE_WORDS[status]}`];
  if (when === 'before the start' && now >= slotStart)
    return ['already_started', 'The start time has passed.'];
  if (when === 'from the start' && now < slotStart)
    return ['not_started', 'This consultation has not started yet.'];
  return undefined;
}

export function canMoveVisit(...move: Parameters<typeof refusalOf>): boolean {
  return !refusalOf(...move);
}

/** The state that an action leads to. It throws if the table forbids the action. */
export function visitStatusAfter(...move: Parameters<typeof refusalOf>): ConsultationStatus {
  const refusal = refusalOf(...move);
  if (refusal) throw Problem.conflict(...refusal);
  const [, action] = move;
  return MOVES[action].to;
}

const MOST_OPEN_REQUESTS = 2;

/** Why a member who holds these consultations cannot send another request, if they cannot. */
export function visitRequestRefusal(
  own: readonly (Standing & Pick<Consultation, 'replacesId'>)[],
  replacesId: string | null,
  now: Instant,
): Problem | undefined {
  const waiting = own.filter(({ status, slotStart }) => status === 'requested' && now < slotStart);
  if (replacesId && waiting.some(request => request.replacesId === replacesId)) {
    return Problem.conflict(
      'already_moving',
      'You have already asked to move this consultation. Cancel that request to choose another time.',
    );
  }
  if (waiting.length < MOST_OPEN_REQUESTS) return undefined;
  return Problem.conflict(
    'too_many_requests',
    `You can have ${MOST_OPEN_REQUESTS} requests waiting at a time. Cancel one, or wait for your doctor’s answer.`,
  );
}
