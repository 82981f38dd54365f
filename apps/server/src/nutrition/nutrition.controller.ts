import { Controller } from '@nestjs/common';
import {
  type DiaryComment,
  type Food,
  type List,
  nutritionRoutes as routes,
  type Received,
  wholeList,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { DiaryService } from './diary.service.ts';

@Controller()
export class NutritionController {
  constructor(private readonly diary: DiaryService) {}

  @Serves(routes.foods)
  @Access('member', 'doctor', 'coach')
  async foods(
    @CurrentActor() actor: Actor,
    @Input() { query }: Received<typeof routes.foods>,
  ): Promise<List<Food>> {
    return wholeList(await this.diary.findFoods(actor.id, query.q));
  }

  @Serves(routes.comments)
  @Access('member', 'doctor', 'coach')
  async comments(
    @Input() { params }: Received<typeof routes.comments>,
  ): Promise<List<DiaryComment>> {
    return wholeList(await this.diary.comments(params.id));
  }

  @Serves(routes.comment)
  @Access('coach')
  comment(
    @CurrentActor() coach: Actor,
    @Input() { params, body }: Received<typeof routes.comment>,
  ): Promise<void> {
    return this.diary.comment(coach, params.id, body);
  }
}
