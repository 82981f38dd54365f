import { Controller } from '@nestjs/common';
import { healthRoutes as routes, type Reply } from '@stepwell/domain';
import { Access } from '../access/actor.ts';
import { Database } from '../database/database.ts';
import { databaseUnavailable } from '../database/outage.ts';
import { Serves } from './endpoint.ts';

@Controller()
export class HealthController {
  constructor(private readonly db: Database) {}

  @Serves(routes.health)
  @Access('anyone')
  health(): Reply<typeof routes.health> {
    return { status: 'ok' };
  }

  @Serves(routes.ready)
  @Access('anyone')
  async ready(): Promise<Reply<typeof routes.ready>> {
    await this.db.sql`select 1`.catch(() => {
      throw databaseUnavailable();
    });
    return { status: 'ok' };
  }
}
