import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Id, Problem } from '@stepwell/domain';
import type { FastifyRequest } from 'fastify';
import type { Socket } from 'socket.io';
import { ACCESS, type Actor, actorHolder, type Audience } from './actor.ts';
import { CareAccess } from './careAccess.ts';
import { RequestLimit } from './rateLimit.ts';
import { Sessions } from './sessions.ts';

type Request = FastifyRequest<{ Params: { id?: string } }>;

/** Denies by default. Under `/members/:id` it also checks whose record that is, and audits. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
    private readonly care: CareAccess,
    private readonly limit: RequestLimit,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audiences =
      this.reflector.get<Audience[] | undefined>(ACCESS, context.getHandler()) ?? [];
    const request =
      context.getType() === 'http' ? context.switchToHttp().getRequest<Request>() : undefined;
    if (request && audiences.includes('anyone')) {
      await this.limit.spend(request.ip);
      return true;
    }

    const actor = await this.sessions.actorFor(
      request
        ? request.headers.authorization?.replace(/^Bearer +/i, '')
        : context.switchToWs().getClient<Socket>().handshake.auth.token,
    );
    await this.limit.spend(actor.id);
    if (!audiences.includes(actor.role) && !audiences.includes('signedIn')) {
      throw new Problem(403, 'forbidden', 'Your role cannot do this.');
    }
    if (request) await this.openRecord(actor, request);
    actorHolder(context).actor = actor;
    return true;
  }

  private async openRecord(
    actor: Actor,
    { method, params, routeOptions: { url } }: Request,
  ): Promise<void> {
    if (!url?.startsWith('/members/:id')) return;
    const { data: memberId } = Id.safeParse(params.id);
    if (!memberId) throw Problem.notFound();
    await this.care.open(actor, memberId, `${method} ${url}`);
  }
}
