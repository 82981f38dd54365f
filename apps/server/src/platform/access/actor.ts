import {
  createParamDecorator,
  type CustomDecorator,
  type ExecutionContext,
  SetMetadata,
} from '@nestjs/common';
import type { Role } from '@stepwell/domain';
import type { Socket } from 'socket.io';

/** The signed-in person behind a request or a socket event. */
export interface Actor {
  id: string;
  role: Role;
  displayName: string;
  tokenHash: string;
  /** A member's, once onboarded. */
  timeZone: string | null;
  /** The staff whose members this person looks after: themselves, and any doctor that they cover. */
  actsFor: string[];
}

export type Audience = Role | 'signedIn' | 'anyone';

export const ACCESS = Symbol('Access');

/** Who may use a route or socket event. One that declares nothing is refused. */
export function Access(...audiences: Audience[]): CustomDecorator<symbol> {
  return SetMetadata(ACCESS, audiences);
}

export function actorHolder(context: ExecutionContext): { actor?: Actor } {
  return context.getType() === 'ws'
    ? (context.switchToWs().getClient<Socket>().data as object)
    : context.switchToHttp().getRequest();
}

export const CurrentActor = createParamDecorator(
  (_: unknown, context) => actorHolder(context).actor,
);
