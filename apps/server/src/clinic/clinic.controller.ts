import { Controller } from '@nestjs/common';
import { type Clinic, clinicRoutes as routes, type Received } from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { ClinicService } from './clinic.service.ts';

@Controller()
export class ClinicController {
  constructor(private readonly clinic: ClinicService) {}

  @Serves(routes.get)
  @Access('signedIn')
  get(): Promise<Clinic> {
    return this.clinic.get();
  }

  @Serves(routes.update)
  @Access('admin')
  update(
    @CurrentActor() admin: Actor,
    @Input() { body }: Received<typeof routes.update>,
  ): Promise<void> {
    return this.clinic.update(admin, body);
  }
}
