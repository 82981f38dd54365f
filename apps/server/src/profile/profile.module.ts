import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { LogsModule } from '../logs/logs.module.ts';
import { ProfileController } from './profile.controller.ts';
import { ProfileEntity } from './profile.entity.ts';
import { ProfileService } from './profile.service.ts';

@Module({
  imports: [TypeOrmModule.forFeature([ProfileEntity]), LogsModule],
  controllers: [ProfileController],
  providers: [ProfileService],
  exports: [ProfileService],
})
export class ProfileModule {}
