import { Inject, Injectable } from '@nestjs/common';
import { RateLimit } from '../platform/access/rateLimit.ts';
import { SETTINGS, type Settings } from '../platform/settings.ts';

const REQUESTS_PER_FILE = 100;

/** An export or a summary reads a whole record, so far fewer are allowed than other requests. */
@Injectable()
export class FileLimit extends RateLimit {
  constructor(@Inject(SETTINGS) settings: Settings) {
    super(
      Math.ceil(settings.REQUESTS_PER_MINUTE / REQUESTS_PER_FILE),
      'Too many files were asked for. Try again in a minute.',
    );
  }
}
