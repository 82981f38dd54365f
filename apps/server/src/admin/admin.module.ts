import { Module } from '@nestjs/common';
import { AdminController } from './admin.controller.ts';
import { Handover } from './handover.ts';

@Module({ controllers: [AdminController], providers: [Handover] })
export class AdminModule {}
