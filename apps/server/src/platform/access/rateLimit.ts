import { Inject, Injectable } from '@nestjs/common';
import { Problem } from '@stepwell/domain';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { SETTINGS, type Settings } from '../settings.ts';

/** Counts within one instance. Limits that must hold across instances live in the database. */
export class RateLimit {
  private readonly limiter: RateLimiterMemory;

  constructor(
    perMinute: number,
    private readonly refusal: string,
  ) {
    this.limiter = new RateLimiterMemory({ points: perMinute, duration: 60 });
  }

  async spend(caller: string): Promise<void> {
    await this.limiter.consume(caller).catch(() => {
      throw new Problem(429, 'rate_limited', this.refusal);
    });
  }
}

@Injectable()
export class RequestLimit extends RateLimit {
  constructor(@Inject(SETTINGS) settings: Settings) {
    super(settings.REQUESTS_PER_MINUTE, 'Too many requests. Try again in a minute.');
  }
}
