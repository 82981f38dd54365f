import { Module } from '@nestjs/common';
import { LogsModule } from '../logs/logs.module.ts';
import { ProfileModule } from '../profile/profile.module.ts';
import { WeightController } from './weight.controller.ts';
import { WeightService } from './weight.service.ts';

@Module({
  imports: [LogsModule, ProfileModule],
  controllers: [WeightController],
  providers: [WeightService],
  exports: [WeightService],
})
export class WeightModule {}
