import { Controller } from '@nestjs/common';
import {
  type Challenge,
  challengeRoutes as routes,
  type ChallengeWithLeaders,
  type List,
  type Received,
  wholeList,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { ChallengeReader } from './challengeReader.ts';
import { ChallengesService, ORGANISERS } from './challenges.service.ts';

@Controller()
export class ChallengesController {
  constructor(
    private readonly reader: ChallengeReader,
    private readonly challenges: ChallengesService,
  ) {}

  @Serves(routes.list)
  @Access('member', ...ORGANISERS)
  async list(@CurrentActor() viewer: Actor): Promise<List<Challenge>> {
    return wholeList(await this.reader.list(viewer));
  }

  @Serves(routes.get)
  @Access('member', ...ORGANISERS)
  get(
    @CurrentActor() viewer: Actor,
    @Input() { params }: Received<typeof routes.get>,
  ): Promise<ChallengeWithLeaders> {
    return this.reader.get(viewer, params.id);
  }

  @Serves(routes.create)
  @Access(...ORGANISERS)
  create(
    @CurrentActor() organiser: Actor,
    @Input() { body }: Received<typeof routes.create>,
  ): Promise<Challenge> {
    return this.challenges.create(organiser, body);
  }

  @Serves(routes.remove)
  @Access(...ORGANISERS)
  remove(@Input() { params }: Received<typeof routes.remove>): Promise<void> {
    return this.challenges.remove(params.id);
  }

  @Serves(routes.join)
  @Access('member')
  join(
    @CurrentActor() member: Actor,
    @Input() { params, body }: Received<typeof routes.join>,
  ): Promise<ChallengeWithLeaders> {
    return this.challenges.join(member, params.id, body.displayName);
  }

  @Serves(routes.leave)
  @Access('member')
  leave(
    @CurrentActor() member: Actor,
    @Input() { params }: Received<typeof routes.leave>,
  ): Promise<ChallengeWithLeaders> {
    return this.challenges.leave(member, params.id);
  }
}
