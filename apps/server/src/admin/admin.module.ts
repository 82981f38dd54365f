import { Module } from '@nestjs/common';
import { AdminController } from './admin.controller.ts';
import { Handover } from './handover.ts';
import { StaffService } from './staff.service.ts';

@Module({ controllers: [AdminController], providers: [Handover, StaffService] })
export class AdminModule {}
