import { Injectable } from '@nestjs/common';
import { assessPrescribing } from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import { Assessments } from '../platform/assessments.ts';
import { HistoryService } from './history.service.ts';
import { PrescribingService } from './prescribing.service.ts';
import { PrescriptionNews } from './prescriptionNews.ts';

@Injectable()
export class PrescribingAssessor {
  constructor(
    assessments: Assessments,
    prescribing: PrescribingService,
    history: HistoryService,
    news: PrescriptionNews,
    logs: LogReader,
  ) {
    assessments.add(async (db, { profile, moment }) => {
      const { userId } = profile;
      const versions = await prescribing.annotated(userId, db);
      const record = {
        profile,
        versions,
        histories: await history.versions(userId, db),
        isLatestAcknowledged: await news.isAcknowledged(userId, versions.length, db),
        latestWeight: await logs.latest(userId, 'weight', db),
      };
      return assessPrescribing(record, moment);
    });
  }
}
