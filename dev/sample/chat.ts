import { randomUUID } from 'node:crypto';
import { chatRoutes, type ClockTime, planRoutes } from '@stepwell/domain';
import { talkIn } from '../../test/scenes/chat.ts';
import type { Person } from '../../test/support/clinicDriver.ts';
import type { Cast } from './people.ts';
import type { Story } from './story.ts';

type Line = [daysAgo: number, time: ClockTime, sender: 'member' | 'staff', text: string];

/** Each sender reads the thread before writing, so only the last message of a thread is unread. */
const THREADS: { memberName: string; kind: 'doctor' | 'coach'; lines: Line[] }[] = [
  {
    memberName: 'Maya',
    kind: 'doctor',
    lines: [
      [20, '08:40', 'member', 'I felt queasy for two days after the new dose. Is that usual?'],
      [
        20,
        '12:15',
        'staff',
        'It is common after a step up, and it usually settles. Please log it in a check-in each time, so that I can see the pattern.',
      ],
      [20, '12:31', 'member', 'Will do, thank you.'],
      [1, '16:10', 'staff', 'How is the nausea this week, Maya?'],
    ],
  },
  {
    memberName: 'Maya',
    kind: 'coach',
    lines: [
      [9, '13:05', 'member', 'I am rarely hungry at lunch. What is easy to eat?'],
      [
        9,
        '15:20',
        'staff',
        'Go small and high in protein: Greek yogurt, a boiled egg or a cup of lentil soup.',
      ],
      [8, '13:40', 'member', 'The soup works well!'],
    ],
  },
  {
    memberName: 'Priya',
    kind: 'doctor',
    lines: [
      [5, '10:20', 'member', 'I was travelling and missed my injection. What should I do now?'],
    ],
  },
  {
    memberName: 'Omar',
    kind: 'doctor',
    lines: [
      [
        0,
        '07:45',
        'member',
        'I have a dental operation next month. Does the dentist need to know about this medicine?',
      ],
    ],
  },
  {
    memberName: 'Hugo',
    kind: 'doctor',
    lines: [
      [4, '09:10', 'member', 'My stomach has settled since the pause.'],
      [4, '11:00', 'staff', 'Good to hear. Book a time and we will talk about restarting.'],
    ],
  },
  {
    memberName: 'Greta',
    kind: 'coach',
    lines: [
      [1, '18:30', 'member', 'The scale has not moved for a month. Could you look at my diary?'],
    ],
  },
];

const SAVED_REPLIES = {
  doctor: [
    'Thank you for telling me. Please book a consultation so that we can go through it.',
    'Please log this in a check-in, so that I can follow how it changes.',
  ],
  coach: ['Could you log your meals for the next three days? I will look at them with you.'],
  support: ['Open Settings from the corner of Today, then choose Units.'],
};

export function chat(story: Story, cast: Cast): void {
  for (const { memberName, kind, lines } of THREADS) {
    const member = cast.members.find(({ displayName }) =>
      displayName.startsWith(memberName),
    ) as Person;
    for (const [daysAgo, time, side, text] of lines) {
      story.at(daysAgo, time, async () => {
        const thread = await talkIn(story.clinic, member, kind);
        const sender = side === 'member' ? member : cast[kind];
        await thread.read(sender);
        await thread.say(sender, text);
      });
    }
  }

  story.at(1, '16:08', async () => {
    const [member] = cast.members;
    const { items } = await member.api(planRoutes.carePlans, { params: { id: member.id } });
    const thread = await talkIn(story.clinic, member, 'doctor');
    const plan = items.at(-1);
    await thread.say(
      cast.doctor,
      'You are making steady progress. Here is your current plan.',
      plan && { kind: 'care_plan', id: plan.id },
    );
  });

  for (const role of ['doctor', 'coach', 'support'] as const) {
    for (const text of SAVED_REPLIES[role]) {
      story.at(30, '09:00', () =>
        cast[role].api(chatRoutes.saveReply, { params: { id: randomUUID() }, body: { text } }),
      );
    }
  }
}
