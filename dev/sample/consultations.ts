import {
  type ClockTime,
  consultationRoutes as routes,
  type VisitMode,
  type VisitNote,
  type VisitTopic,
  weekdayOf,
} from '@stepwell/domain';
import type { Cast } from './people.ts';
import type { Story } from './story.ts';

const LINKS: Record<VisitMode, string> = {
  video: 'https://meet.example.com/quillby',
  phone: 'tel:+442079460123',
};

/** A negative number of days lies ahead. Without an ending, the visit stays confirmed. */
type SampleVisit = [
  firstName: string,
  daysAgo: number,
  time: ClockTime,
  mode: VisitMode,
  topic: VisitTopic,
  reason: string,
  ending?: 'unanswered' | Partial<VisitNote>,
];

const VISITS: SampleVisit[] = [
  [
    'Maya',
    63,
    '10:00',
    'video',
    'question',
    'I am nervous about doing the injections properly.',
    {
      notes:
        'Watched injection technique on camera; no concerns. Went through storage and warning signs.',
      summary:
        'Your technique is fine. Keep changing the injection site, and weigh yourself a few mornings a week.',
    },
  ],
  [
    'Maya',
    28,
    '10:30',
    'phone',
    'side_effects',
    'I feel sick on the day after my dose.',
    {
      notes:
        'Nausea for about a day after each dose. No vomiting or abdominal pain; fluids adequate. Review in a month.',
      summary:
        'We talked about the nausea after your dose. Try smaller meals that day and sip water often. Tell us at once if you cannot keep fluids down.',
    },
  ],
  ['Maya', -5, '10:30', 'video', 'progress', 'I would like to go over my first three months.'],
  [
    'Hugo',
    21,
    '11:00',
    'video',
    'side_effects',
    'The stomach cramps have not settled.',
    {
      notes: 'Cramping for three weeks, no red flags today. Bloods requested.',
      summary: 'I have asked for blood tests. We will speak again once the results are back.',
    },
  ],
  ['Lena', 12, '09:30', 'phone', 'progress', '', { outcome: 'not_attended' }],
  ['Greta', 1, '11:00', 'video', 'progress', 'My weight has not moved for six weeks.'],
  ['Owen', 0, '15:00', 'video', 'progress', 'Can I start swimming again?'],
  [
    'Tomas',
    0,
    '16:20',
    'phone',
    'side_effects',
    'I am hardly hungry and get dizzy when I stand up.',
  ],
  [
    'Asha',
    -1,
    '09:40',
    'video',
    'question',
    'I have just joined and would like to know what comes next.',
  ],
  ['Omar', -4, '11:20', 'video', 'progress', ''],
  [
    'Felix',
    -3,
    '14:00',
    'video',
    'question',
    'I fly to Lisbon next month. How do I keep the pens cool?',
    'unanswered',
  ],
  [
    'Priya',
    -2,
    '14:40',
    'phone',
    'side_effects',
    'I have put off my doses because of the nausea.',
    'unanswered',
  ],
];

export function consultations(story: Story, { doctor, members }: Cast): void {
  const offWeekend = (daysAgo: number): number =>
    daysAgo !== 0 && weekdayOf(story.date(daysAgo)) % 6 === 0
      ? offWeekend(daysAgo + Math.sign(daysAgo))
      : daysAgo;

  for (const [firstName, day, time, mode, topic, reason, ending] of VISITS) {
    const member = members.find(({ displayName }) => displayName.startsWith(firstName));
    if (!member) throw new Error(`No sample member is called ${firstName}.`);
    const daysAgo = offWeekend(day);
    const params = { id: '' };
    story.at(Math.max(daysAgo, 0) + 1, '18:00', async () => {
      const slot = { slotStart: story.instant(daysAgo, time), minutes: 20 };
      params.id = (await doctor.api(routes.offer, { body: slot })).id;
      await member.api(routes.request, { params, body: { mode, topic, reason } });
      if (ending !== 'unanswered')
        await doctor.api(routes.confirm, { params, body: { link: LINKS[mode] } });
    });
    if (typeof ending === 'object')
      story.at(daysAgo, '12:10', () => doctor.api(routes.sign, { params, body: ending }));
  }

  story.at(0, '23:59', () =>
    doctor.api(routes.setHours, {
      body: {
        timeZone: story.moment.timeZone,
        introduction:
          'I have worked in weight and diabetes care for twelve years. No question is too small.',
        slotMinutes: 20,
        modes: ['video', 'phone'],
        noticeHours: 12,
        periods: [
          ...[1, 2, 4, 5].map(weekday => ({ weekday, from: '09:00', to: '10:00' })),
          ...[2, 4].map(weekday => ({ weekday, from: '14:00', to: '15:00' })),
        ],
        daysOff: [{ from: story.date(-21), to: story.date(-23) }],
      },
    }),
  );
}
