import { Controller } from '@nestjs/common';
import { authRoutes as routes, type Received, type SignIn } from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { AuthService } from './auth.service.ts';

@Controller()
export class AuthController {
  constructor(private readonly auth: AuthService) {}

  @Serves(routes.requestCode)
  @Access('anyone')
  requestCode(@Input() { body }: Received<typeof routes.requestCode>): Promise<void> {
    return this.auth.sendCode(body.email);
  }

  @Serves(routes.verifyCode)
  @Access('anyone')
  verifyCode(@Input() { body }: Received<typeof routes.verifyCode>): Promise<SignIn> {
    return this.auth.signIn(body.email, body.code);
  }

  @Serves(routes.signOut)
  @Access('signedIn')
  signOut(@CurrentActor() actor: Actor): Promise<void> {
    return this.auth.signOut(actor);
  }
}
