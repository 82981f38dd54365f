import { Injectable } from '@nestjs/common';
import { CODE_MINUTES, Problem, type SignIn } from '@stepwell/domain';
import type { Actor } from '../platform/access/actor.ts';
import { Sessions } from '../platform/access/sessions.ts';
import { Users } from '../platform/access/users.ts';
import { Database } from '../platform/database/database.ts';
import { ServerLog } from '../platform/log.ts';
import { Mailer } from '../platform/ports.ts';
import { Sockets } from '../platform/realtime/sockets.ts';
import { SignInCodes } from './signInCodes.ts';

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly codes: SignInCodes,
    private readonly users: Users,
    private readonly sessions: Sessions,
    private readonly sockets: Sockets,
    private readonly mailer: Mailer,
    private readonly log: ServerLog,
  ) {}

  async sendCode(email: string): Promise<void> {
    const code = await this.codes.issue(email);
    try {
      await this.mailer.send({
        to: email,
        subject: 'Your Stepwell sign-in code',
        text: `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
      });
    } catch (error) {
      this.log.failure('Mailing a sign-in code', error);
      await this.codes.withdraw(email, code);
      throw new Problem(
        503,
        'mail_unavailable',
        'The clinic cannot send e-mail right now. Try again in a few minutes.',
      );
    }
  }

  async signIn(email: string, code: string): Promise<SignIn> {
    await this.codes.spend(email, code);
    const user =
      (await this.users.byEmail(this.db, email)) ??
      (await this.users.create(this.db, { role: 'member', email, displayName: '' }));
    if (user.deactivatedAt)
      throw new Problem(
        403,
        'deactivated',
        'This account has been closed. Ask your administrator.',
      );
    return { ...user, userId: user.id, token: await this.sessions.start(this.db, user) };
  }

  async signOut({ tokenHash }: Actor): Promise<void> {
    await this.sessions.end(tokenHash);
    this.sockets.close(tokenHash);
  }
}
