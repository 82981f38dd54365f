import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import { ServerLog } from './log.ts';

interface Job {
  name: string;
  seconds: number;
  work: () => Promise<unknown>;
  running?: Promise<unknown>;
}

/** Background work. Every instance runs every job, so a job claims its rows in the database. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly jobs: Job[] = [];
  private timers: NodeJS.Timeout[] = [];

  constructor(private readonly log: ServerLog) {}

  /** Call it from a constructor. A job never overlaps itself. */
  every(seconds: number, name: string, work: Job['work']): void {
    this.jobs.push({ name, seconds, work });
  }

  /** Does now all that has fallen due. */
  async runAll(): Promise<void> {
    for (const job of this.jobs) {
      await job.running;
      await this.run(job);
    }
  }

  onApplicationBootstrap(): void {
    this.timers = this.jobs.map(job =>
      setInterval(
        () => void this.run(job).catch((error: unknown) => this.log.failure(job.name, error)),
        job.seconds * 1000,
      ),
    );
  }

  async onModuleDestroy(): Promise<void> {
    this.timers.forEach(clearInterval);
    await Promise.allSettled(this.jobs.flatMap(job => job.running ?? []));
  }

  private run(job: Job): Promise<unknown> {
    return (job.running ??= job.work().finally(() => (job.running = undefined)));
  }
}
