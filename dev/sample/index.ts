import { momentIn } from '@stepwell/domain';
import { Jobs } from '@stepwell/server';
import type { ClinicDriver } from '../../test/support/clinicDriver.ts';
import { challenges } from './challenges.ts';
import { chat } from './chat.ts';
import { consultations } from './consultations.ts';
import { metrics } from './metrics.ts';
import { nutrition } from './nutrition.ts';
import { plans } from './plans.ts';
import { prescribing } from './prescribing.ts';
import { support } from './support.ts';
import { treatment } from './treatment.ts';
import { weight } from './weight.ts';
import { type Cast, gatherCast } from './people.ts';
import { Story } from './story.ts';

const SUBJECTS: ((story: Story, cast: Cast) => void)[] = [
  weight,
  prescribing,
  treatment,
  plans,
  consultations,
  chat,
  support,
  nutrition,
  metrics,
  challenges,
];

export async function fillSampleClinic(clinic: ClinicDriver, timeZone: string): Promise<void> {
  const story = new Story(clinic, momentIn(clinic.clock.now(), timeZone));
  const cast = await gatherCast(story);
  for (const write of SUBJECTS) write(story, cast);

  // Background work waits, so that what it finds does not depend on how fast the story plays.
  const jobs = clinic.server.get(Jobs);
  await jobs.onModuleDestroy();
  await story.play();
  await clinic.settle();
  jobs.onApplicationBootstrap();
  clinic.mailbox.all = [];
}
