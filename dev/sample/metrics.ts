import { dailyStepsLog, MINUTE_MS, plusMs, roundTo } from '@stepwell/domain';
import { v7 as newId } from 'uuid';
import { noise } from './noise.ts';
import type { Cast, SampleMember } from './people.ts';
import type { Story } from './story.ts';

const DAYS = 21;
const ACTIVITIES = ['walking', 'walking', 'swimming', 'strength', 'cycling', 'yoga'];

/** The members who keep up their daily trackers. */
export function keenMembers({ members }: Cast): SampleMember[] {
  return members.filter(({ course }) => course === 'on track' || course === 'plateau');
}

async function logMetrics(story: Story, member: SampleMember, lastDaysAgo: number): Promise<void> {
  const { displayName, joinedDaysAgo, startWeightKg } = member;
  const upTo = (most: number, ...keys: (string | number)[]): number =>
    Math.floor(noise(displayName, ...keys) * most);
  const history = Array.from({ length: joinedDaysAgo }, (_, ago) => ({
    ago,
    date: story.date(ago),
  }));
  const days = history.slice(lastDaysAgo, DAYS);

  const drinks = days.flatMap(({ ago, date }) =>
    [250, 500, 250, 250, 500, 330]
      .slice(0, ago === 0 ? 4 : 4 + upTo(3, 'drinks', ago))
      .map(ml => ({ id: newId(), date, ml })),
  );
  const nights = days
    .map(({ ago }) => ({
      id: newId(),
      start: plusMs(story.instant(ago + 1, '22:30'), upTo(20, 'bed', ago) * 5 * MINUTE_MS),
      end: plusMs(story.instant(ago, '06:00'), upTo(15, 'up', ago) * 5 * MINUTE_MS),
    }))
    .filter(({ end }) => end <= story.moment.now);
  const steps = days.map(({ ago, date }) =>
    dailyStepsLog(
      date,
      ago === 0 ? 5120 : 3500 + upTo(4000, 'habit') + upTo(4500, 'steps', ago),
      ago === 0 ? 'manual' : 'health_store',
    ),
  );
  const activities = days
    .filter(({ ago }) => ago === 0 || upTo(5, 'active', ago) < 3)
    .map(({ ago, date }) => ({
      id: newId(),
      date,
      activityType: ACTIVITIES[upTo(ACTIVITIES.length, 'kind', ago)],
      minutes: 20 + upTo(7, 'minutes', ago) * 5,
    }));
  const measurements = history
    .filter(({ ago }) => ago % 14 === 3)
    .map(({ ago, date }) => {
      const lostCm = (joinedDaysAgo - ago) * 0.07 + noise(displayName, 'tape', ago);
      return {
        id: newId(),
        date,
        waistCm: roundTo(55 + startWeightKg / 2 - lostCm, 1),
        hipCm: roundTo(68 + startWeightKg / 2 - lostCm * 0.7, 1),
      };
    });

  await story.log(member, 'water', drinks);
  await story.log(member, 'sleep', nights);
  await story.log(member, 'activity', [...steps, ...activities]);
  await story.log(member, 'measurement', measurements);
}

export function metrics(story: Story, cast: Cast): void {
  for (const member of keenMembers(cast)) {
    const lastDaysAgo = member === cast.members[0] ? 0 : 1;
    story.at(lastDaysAgo, '18:00', () => logMetrics(story, member, lastDaysAgo));
  }
}
