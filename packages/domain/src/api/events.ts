import type { ProblemDocument } from './problem.ts';

/** For a change that touches all that someone can see, such as a new care team. */
export const EVERY_TOPIC = '*';

/** The socket's `changed` event. It carries no content: the app refetches with its own access. */
export interface ChangedEvent {
  topic: string;
  memberId?: string;
}

/** How the server acknowledges a socket event that it refuses. */
export interface RefusedEvent {
  error: ProblemDocument;
}
