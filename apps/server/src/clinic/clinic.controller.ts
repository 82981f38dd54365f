import { Controller } from '@nestjs/common';
import { type Clinic, clinicRoutes as routes } from '@stepwell/domain';
import { Access } from '../platform/access/actor.ts';
import { Serves } from '../platform/http/endpoint.ts';
import { ClinicService } from './clinic.service.ts';

@Controller()
export class ClinicController {
  constructor(private readonly clinic: ClinicService) {}

  @Serves(routes.get)
  @Access('signedIn')
  get(): Promise<Clinic> {
    return this.clinic.get();
  }
}
