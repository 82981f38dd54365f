import { Controller } from '@nestjs/common';
import {
  draftRoutes as routes,
  type List,
  type Received,
  type StoredDraft,
  wholeList,
} from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { DraftsService } from './drafts.service.ts';

@Controller()
export class DraftsController {
  constructor(private readonly drafts: DraftsService) {}

  @Serves(routes.list)
  @Access('doctor', 'coach')
  async list(
    @CurrentActor() author: Actor,
    @Input() { params }: Received<typeof routes.list>,
  ): Promise<List<StoredDraft>> {
    return wholeList(await this.drafts.list(author.id, params.id));
  }

  @Serves(routes.save)
  @Access('doctor', 'coach')
  save(
    @CurrentActor() author: Actor,
    @Input() { params: { id, key }, body }: Received<typeof routes.save>,
  ): Promise<void> {
    return this.drafts.save({ authorId: author.id, memberId: id, key }, body.values);
  }

  @Serves(routes.discard)
  @Access('doctor', 'coach')
  discard(
    @CurrentActor() author: Actor,
    @Input() { params: { id, key } }: Received<typeof routes.discard>,
  ): Promise<void> {
    return this.drafts.drop({ authorId: author.id, memberId: id, key });
  }
}
