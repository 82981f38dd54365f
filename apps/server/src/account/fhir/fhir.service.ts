import { Injectable } from '@nestjs/common';
import { ClinicService } from '../../clinic/clinic.service.ts';
import { LogReader } from '../../logs/logReader.ts';
import { CareRecords } from '../careRecords.ts';
import { appointment, carePlans, patient } from './care.ts';
import { medicationRequests, medicationStatements } from './medications.ts';
import { measureObservations, symptomObservations } from './observations.ts';
import { addressOf, type Resource } from './resource.ts';

function* entries(...lists: Iterable<Resource>[]): Generator<object> {
  for (const resources of lists) {
    for (const resource of resources) yield { fullUrl: addressOf(resource.id), resource };
  }
}

@Injectable()
export class FhirService {
  constructor(
    private readonly clinic: ClinicService,
    private readonly records: CareRecords,
    private readonly logs: LogReader,
  ) {}

  /** An R4 Bundle for `streamedJson`, which makes the long lists' resources as it writes them. */
  async bundleOf(memberId: string): Promise<object> {
    const record = await this.records.of(memberId);
    const trackers = {
      measurements: await this.logs.list(memberId, 'measurement'),
      activities: await this.logs.list(memberId, 'activity'),
      sleeps: await this.logs.list(memberId, 'sleep'),
    };
    return {
      resourceType: 'Bundle',
      type: 'collection',
      timestamp: record.moment.now,
      entry: entries(
        [patient(record.profile, (await this.clinic.get()).name)],
        medicationRequests(record),
        medicationStatements(record),
        carePlans(record.carePlans),
        carePlans(record.dietPlans),
        record.consultations.map(visit => appointment(visit, memberId)),
        measureObservations(record, trackers),
        symptomObservations(record),
      ),
    };
  }
}
