import { Module } from '@nestjs/common';
import { AccountModule } from './account/account.module.ts';
import { AdminModule } from './admin/admin.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { CaseloadModule } from './caseload/caseload.module.ts';
import { ChallengesModule } from './challenges/challenges.module.ts';
import { ChatModule } from './chat/chat.module.ts';
import { ClinicModule } from './clinic/clinic.module.ts';
import { ConsultationsModule } from './consultations/consultations.module.ts';
import { DraftsModule } from './drafts/drafts.module.ts';
import { LogsModule } from './logs/logs.module.ts';
import { NutritionModule } from './nutrition/nutrition.module.ts';
import { PlansModule } from './plans/plans.module.ts';
import { PrescribingModule } from './prescribing/prescribing.module.ts';
import { ProfileModule } from './profile/profile.module.ts';
import { SupportModule } from './support/support.module.ts';
import { TreatmentModule } from './treatment/treatment.module.ts';
import { WeightModule } from './weight/weight.module.ts';

@Module({
  imports: [
    AccountModule,
    AdminModule,
    AuthModule,
    CaseloadModule,
    ChallengesModule,
    ChatModule,
    ClinicModule,
    ConsultationsModule,
    DraftsModule,
    LogsModule,
    NutritionModule,
    PlansModule,
    PrescribingModule,
    ProfileModule,
    SupportModule,
    TreatmentModule,
    WeightModule,
  ],
})
export class AppModule {}
