import { type DynamicModule, Module } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, DiscoveryModule } from '@nestjs/core';
import { AccessGuard } from './access/access.guard.ts';
import { CareAccess } from './access/careAccess.ts';
import { RequestLimit } from './access/rateLimit.ts';
import { Sessions } from './access/sessions.ts';
import { Users } from './access/users.ts';
import { Assessments } from './assessments.ts';
import { DatabaseModule } from './database/database.module.ts';
import { HealthController } from './http/health.controller.ts';
import { ProblemFilter } from './http/problem.filter.ts';
import { Jobs } from './jobs.ts';
import { ServerLog } from './log.ts';
import { Notices } from './mail/notices.ts';
import { Clock, Mailer, type Ports } from './ports.ts';
import { Changes } from './realtime/changes.ts';
import { Sockets } from './realtime/sockets.ts';
import { SETTINGS, type Settings } from './settings.ts';

/** What every subject can inject without importing a module. */
@Module({})
export class PlatformModule {
  static with(settings: Settings, { clock, mailer }: Ports, log: ServerLog): DynamicModule {
    const shared = [
      { provide: SETTINGS, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: Mailer, useValue: mailer },
      { provide: ServerLog, useValue: log },
      Assessments,
      CareAccess,
      Changes,
      Jobs,
      Notices,
      RequestLimit,
      Sessions,
      Sockets,
      Users,
    ];
    return {
      module: PlatformModule,
      global: true,
      imports: [DatabaseModule, DiscoveryModule],
      controllers: [HealthController],
      providers: [
        ...shared,
        { provide: APP_GUARD, useClass: AccessGuard },
        { provide: APP_FILTER, useClass: ProblemFilter },
      ],
      exports: [...shared, DatabaseModule],
    };
  }
}
