import { Injectable } from '@nestjs/common';
import { findMilestones, type Milestone } from '@stepwell/domain';
import { LogReader } from '../logs/logReader.ts';
import { ProfileService } from '../profile/profile.service.ts';

@Injectable()
export class WeightService {
  constructor(
    private readonly profiles: ProfileService,
    private readonly logs: LogReader,
  ) {}

  async milestones(memberId: string): Promise<Milestone[]> {
    return findMilestones(
      await this.profiles.get(memberId),
      await this.logs.list(memberId, 'weight'),
    );
  }
}
