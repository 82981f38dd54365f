import { Injectable } from '@nestjs/common';
import { assessWeights } from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import { Assessments } from '../platform/assessments.ts';

@Injectable()
export class WeightAssessor {
  constructor(assessments: Assessments, logs: LogReader) {
    assessments.add(async (db, { profile, moment }) => {
      const weights = await logs.list(profile.userId, 'weight', { from: profile.joinedOn }, db);
      return assessWeights(profile, weights, moment);
    });
  }
}
