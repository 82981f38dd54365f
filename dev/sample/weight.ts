import { roundTo, weightRoutes } from '@stepwell/domain';
import { noise } from './noise.ts';
import type { Cast, Course, SampleMember } from './people.ts';
import type { Story } from './story.ts';

/** How many days ago the loss levelled off. */
const LEVEL_SINCE: Partial<Record<Course, number>> = { plateau: 42, paused: 20 };
const QUIET_DAYS = 19;

function weightOn(
  { displayName, course, joinedDaysAgo, startWeightKg }: SampleMember,
  daysAgo: number,
): number {
  const weeks = (joinedDaysAgo - Math.max(daysAgo, LEVEL_SINCE[course] ?? 0)) / 7;
  const weeklyShare = course === 'fast loss' ? 0.014 : 0.005 + noise(displayName) * 0.002;
  const waterKg = 0.25 * Math.sin(daysAgo / 3) + (noise(displayName, daysAgo) - 0.5) * 0.7;
  return roundTo(startWeightKg * (1 - weeklyShare) ** weeks + waterKg, 1);
}

export function weight(story: Story, { members }: Cast): void {
  for (const member of members) {
    const diligence =
      member === members[0] ? 0.9 : 0.3 + noise(member.displayName, 'diligence') * 0.6;
    const lastDaysAgo = member.course === 'gone quiet' ? QUIET_DAYS : 1;
    // A week at a time, which keeps the first start short.
    for (let weekEnd = lastDaysAgo; weekEnd < member.joinedDaysAgo; weekEnd += 7) {
      const entries = Array.from({ length: 7 }, (_, day) => weekEnd + day)
        .filter(
          daysAgo =>
            daysAgo < member.joinedDaysAgo &&
            noise(member.displayName, 'weighs', daysAgo) < diligence,
        )
        .map(daysAgo => ({
          id: story.date(daysAgo),
          date: story.date(daysAgo),
          weightKg: weightOn(member, daysAgo),
        }));
      story.at(weekEnd, '07:30', () => story.log(member, 'weight', entries));
    }

    story.at(lastDaysAgo, '07:35', async () => {
      const { items } = await member.api(weightRoutes.milestones, { params: { id: member.id } });
      await story.log(
        member,
        'acknowledgement',
        items.map(({ id, achievedAt }) => ({ id, seenAt: achievedAt })),
      );
    });
  }
}
