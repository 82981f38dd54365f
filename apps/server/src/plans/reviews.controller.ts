import { Controller } from '@nestjs/common';
import {
  type List,
  type PeriodFigures,
  type ProgressReview,
  progressReviewRoutes as routes,
  type Received,
  wholeList,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { ReviewsService } from './reviews.service.ts';

@Controller()
export class ReviewsController {
  constructor(private readonly reviews: ReviewsService) {}

  @Serves(routes.list)
  @Access('member', 'doctor', 'coach')
  async list(@Input() { params }: Received<typeof routes.list>): Promise<List<ProgressReview>> {
    return wholeList(await this.reviews.list(params.id));
  }

  @Serves(routes.publish)
  @Access('doctor', 'coach')
  publish(
    @CurrentActor() author: Actor,
    @Input() { params, body }: Received<typeof routes.publish>,
  ): Promise<ProgressReview> {
    return this.reviews.publish(author, params.id, body);
  }

  @Serves(routes.figures)
  @Access('doctor', 'coach')
  figures(@Input() { params, query }: Received<typeof routes.figures>): Promise<PeriodFigures> {
    return this.reviews.figures(params.id, query.from);
  }
}
