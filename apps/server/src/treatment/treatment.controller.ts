import { Controller } from '@nestjs/common';
import {
  type Dose,
  type List,
  type Received,
  treatmentRoutes as routes,
  wholeList,
} from '@stepwell/domain';
import { Access } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { TreatmentService } from './treatment.service.ts';

@Controller()
export class TreatmentController {
  constructor(private readonly treatment: TreatmentService) {}

  @Serves(routes.doses)
  @Access('member', 'doctor', 'coach')
  async doses(@Input() { params }: Received<typeof routes.doses>): Promise<List<Dose>> {
    return wholeList(await this.treatment.doses(params.id));
  }
}
