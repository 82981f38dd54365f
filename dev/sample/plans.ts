import {
  planAcknowledgementId,
  type PlanContent,
  planRoutes,
  planTemplateRoutes,
  progressReviewRoutes,
  reviewAcknowledgementId,
} from '@stepwell/domain';
import type { Person } from '../../test/support/clinicDriver.ts';
import type { Cast, SampleMember } from './people.ts';
import {
  COACH_REVIEW,
  DOCTOR_REVIEW,
  GENTLE_MEALS,
  STARTING_MEALS,
  STARTING_TEXT,
  STRENGTH_TEXT,
  targetsAround,
} from './plansWording.ts';
import type { Story } from './story.ts';
import { syncDosesBefore } from './treatment.ts';

const startingPlan = (kcal: number): PlanContent => ({
  kind: 'care',
  text: STARTING_TEXT,
  ...targetsAround(kcal, 0.2, 6000),
});
const strengthPlan = (kcal: number, proteinShare = 0.21, steps = 7000): PlanContent => ({
  kind: 'care',
  text: STRENGTH_TEXT,
  ...targetsAround(kcal, proteinShare, steps),
});

function plansOf(story: Story, { doctor, coach, members }: Cast, member: SampleMember): void {
  const params = { id: member.id };
  const versions = { care: 0, diet: 0 };
  // Yesterday's news is still unread.
  const read = async (daysAgo: number, id: string): Promise<void> => {
    if (daysAgo > 1)
      await story.log(member, 'acknowledgement', [{ id, seenAt: story.clinic.clock.now() }]);
  };
  const publish = (daysAgo: number, content: PlanContent, reason: string): void =>
    story.at(daysAgo, '16:05', async () => {
      const body = { ...content, reason, basedOn: versions[content.kind]++ };
      const plan = await (body.kind === 'care'
        ? doctor.api(planRoutes.publishCarePlan, { params, body })
        : coach.api(planRoutes.publishDietPlan, { params, body }));
      await read(daysAgo, planAcknowledgementId(plan));
    });
  const leaveAsItIs = (daysAgo: number, kind: PlanContent['kind']): void =>
    story.at(daysAgo, '16:30', () =>
      (kind === 'care' ? doctor : coach).api(planRoutes.check, {
        params,
        body: { kind, basedOn: versions[kind] },
      }),
    );
  const review = (daysAgo: number, author: Person, body: typeof COACH_REVIEW): void => {
    syncDosesBefore(story, member, daysAgo);
    story.at(daysAgo, '15:40', async () =>
      read(
        daysAgo,
        reviewAcknowledgementId(await author.api(progressReviewRoutes.publish, { params, body })),
      ),
    );
  };

  const { joinedDaysAgo: joined, startWeightKg, course } = member;
  const kcal = Math.round((startWeightKg * 18) / 100) * 100;
  publish(joined, startingPlan(kcal), 'A gentle start while you get used to the medicine.');
  publish(joined - 1, { kind: 'diet', meals: STARTING_MEALS }, 'Built around the foods you like.');
  if (joined > 35) {
    publish(
      joined - 28,
      strengthPlan(kcal - 100),
      'Your appetite has settled, so we can add some strength work.',
    );
    review(joined - 30, coach, COACH_REVIEW);
    publish(
      joined - 30,
      { kind: 'diet', meals: GENTLE_MEALS },
      'Plainer choices for the days after a dose.',
    );
  }

  if (member === members[0]) {
    review(2, doctor, DOCTOR_REVIEW);
    publish(
      1,
      strengthPlan(kcal - 100, 0.25, 8000),
      'Steady progress. More protein and a little more walking help you keep muscle.',
    );
  } else if (course !== 'plateau' && members.indexOf(member) % 8 !== 1) {
    leaveAsItIs(1, 'care');
  }
}

export function plans(story: Story, cast: Cast): void {
  for (const member of cast.members) if (member.course !== 'new') plansOf(story, cast, member);

  const templates: [Person, string, PlanContent][] = [
    [cast.doctor, 'First month', startingPlan(1800)],
    [cast.doctor, 'Keeping muscle', strengthPlan(1700, 0.27, 8000)],
    [cast.coach, 'Everyday meals', { kind: 'diet', meals: STARTING_MEALS }],
    [cast.coach, 'Gentle on the stomach', { kind: 'diet', meals: GENTLE_MEALS }],
  ];
  for (const [owner, name, content] of templates)
    story.at(30, '12:00', () => owner.api(planTemplateRoutes.save, { body: { name, content } }));
}
