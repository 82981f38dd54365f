import { Controller } from '@nestjs/common';
import { type Profile, profileRoutes as routes, type Received } from '@stepwell/domain';
import { Access, type Actor, CurrentActor } from '../platform/access/actor.ts';
import { Input, Serves } from '../platform/http/endpoint.ts';
import { ProfileService } from './profile.service.ts';

@Controller()
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Serves(routes.get)
  @Access('member')
  get(@CurrentActor() member: Actor): Promise<Profile> {
    return this.profiles.get(member.id);
  }

  @Serves(routes.put)
  @Access('member')
  put(
    @CurrentActor() member: Actor,
    @Input() { body }: Received<typeof routes.put>,
  ): Promise<Profile> {
    return this.profiles.put(member.id, body);
  }

  @Serves(routes.edit)
  @Access('member')
  edit(
    @CurrentActor() member: Actor,
    @Input() { body }: Received<typeof routes.edit>,
  ): Promise<Profile> {
    return this.profiles.edit(member.id, body);
  }

  @Serves(routes.ofMember)
  @Access('member', 'doctor', 'coach')
  ofMember(@Input() { params }: Received<typeof routes.ofMember>): Promise<Profile> {
    return this.profiles.get(params.id);
  }
}
