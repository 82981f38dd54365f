import { Module } from '@nestjs/common';
import { CaseloadModule } from '../caseload/caseload.module.ts';
import { ChatModule } from '../chat/chat.module.ts';
import { ClinicModule } from '../clinic/clinic.module.ts';
import { ConsultationsModule } from '../consultations/consultations.module.ts';
import { AdminController } from './admin.controller.ts';
import { AssignmentsService } from './assignments.service.ts';
import { AuditService } from './audit.service.ts';
import { CoverService } from './cover.service.ts';
import { StaffController } from './staff.controller.ts';
import { StaffService } from './staff.service.ts';
import { WorkloadService } from './workload.service.ts';

@Module({
  imports: [CaseloadModule, ChatModule, ClinicModule, ConsultationsModule],
  controllers: [AdminController, StaffController],
  providers: [AssignmentsService, AuditService, CoverService, StaffService, WorkloadService],
})
export class AdminModule {}
