import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  type PeriodFigures,
  periodFigures,
  type PlainDate,
  Problem,
  type ProgressReview,
  type ProgressReviewInput,
  REVIEW_DRAFT_KEY,
  reviewPeriod,
} from '@stepwell/domain';
import { DraftsService } from '../drafts/drafts.service.ts';
import { LogReader } from '../logs/logReader.ts';
import type { Actor } from '../platform/access/actor.ts';
import { Assessments } from '../platform/assessments.ts';
import { Database } from '../platform/database/database.ts';
import { Clock } from '../platform/ports.ts';
import { Changes } from '../platform/realtime/changes.ts';
import { TreatmentService } from '../treatment/treatment.service.ts';
import { PlanRecords } from './planRecords.ts';
import { ProgressReviewEntity } from './plans.entity.ts';

@Injectable()
export class ReviewsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly records: PlanRecords,
    private readonly logs: LogReader,
    private readonly treatment: TreatmentService,
    private readonly drafts: DraftsService,
    private readonly assessments: Assessments,
    private readonly changes: Changes,
  ) {}

  list(userId: string): Promise<ProgressReview[]> {
    return this.db.manager.find(ProgressReviewEntity, {
      where: { userId },
      order: { createdAt: 'ASC' },
    });
  }

  async figures(memberId: string, from?: PlainDate): Promise<PeriodFigures> {
    const { profile, moment } = await this.records.member(memberId);
    if (from && from > moment.today)
      throw Problem.invalid({ from: 'This cannot be in the future.' });
    const start = from ?? (await this.latest(memberId))?.date ?? profile.joinedOn;
    const period = reviewPeriod(start, profile.joinedOn, moment.today);
    return periodFigures(period, {
      weights: await this.logs.list(memberId, 'weight', period),
      meals: await this.logs.list(memberId, 'meal', period),
      drinks: await this.logs.list(memberId, 'water', period),
      activities: await this.logs.list(memberId, 'activity', period),
      doses: await this.treatment.doses(memberId),
    });
  }

  /** Sending the same review again gives back the first, since its answer may have been lost. */
  async publish(
    author: Actor,
    userId: string,
    { from, ...written }: ProgressReviewInput,
  ): Promise<ProgressReview> {
    const figures = await this.figures(userId, from);
    const review = { ...written, userId, authorId: author.id, date: figures.to };
    return this.db.transaction(async tx => {
      await this.assessments.request(tx, userId);
      await this.drafts.drop({ authorId: author.id, memberId: userId, key: REVIEW_DRAFT_KEY }, tx);
      const latest = await this.latest(userId, tx);
      if (latest && isDeepStrictEqual({ ...latest, ...review }, { ...latest })) return latest;
      this.changes.inRecord(tx, 'reviews', userId);
      return tx.manager.save(ProgressReviewEntity, {
        ...review,
        figures,
        authorName: author.displayName,
        createdAt: this.clock.now(),
      });
    });
  }

  private latest(userId: string, db = this.db): Promise<ProgressReview | null> {
    return db.manager.findOne(ProgressReviewEntity, {
      where: { userId },
      order: { createdAt: 'DESC' },
    });
  }
}
