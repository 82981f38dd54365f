import { type ChallengeMetric, challengeRoutes, firstName } from '@stepwell/domain';
import { keenMembers } from './metrics.ts';
import type { Cast } from './people.ts';
import type { Story } from './story.ts';

interface SampleChallenge {
  title: string;
  metric: ChallengeMetric;
  target: number;
  daysAgo: [start: number, end: number];
  /** Which of the keen members join. */
  entrants: [from: number, to: number];
}

const CHALLENGES: SampleChallenge[] = [
  {
    title: 'First Steps week',
    metric: 'steps',
    target: 40_000,
    daysAgo: [20, 14],
    entrants: [0, 8],
  },
  {
    title: 'Fortnight Stride',
    metric: 'steps',
    target: 100_000,
    daysAgo: [6, -7],
    entrants: [0, 14],
  },
  {
    title: 'Move for 300',
    metric: 'active_minutes',
    target: 300,
    daysAgo: [4, -9],
    entrants: [2, 9],
  },
  {
    title: 'Three-day Wander',
    metric: 'steps',
    target: 20_000,
    daysAgo: [-9, -11],
    entrants: [4, 7],
  },
];

export function challenges(story: Story, cast: Cast): void {
  for (const { daysAgo, entrants, ...fields } of CHALLENGES) {
    const [start, end] = daysAgo;
    story.at(Math.max(1, start), '09:00', async () => {
      const { id } = await cast.coach.api(challengeRoutes.create, {
        body: { ...fields, startDate: story.date(start), endDate: story.date(end) },
      });
      for (const member of keenMembers(cast).slice(...entrants))
        await member.api(challengeRoutes.join, {
          params: { id },
          body: { displayName: firstName(member.displayName) },
        });
    });
  }
}
