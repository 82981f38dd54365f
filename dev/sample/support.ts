import {
  callBackRoutes,
  MINUTE_MS,
  plusMs,
  supportRoutes,
  wallClock,
  daysBetween,
} from '@stepwell/domain';
import { talkIn } from '../../test/scenes/chat.ts';
import { requestCallBack } from '../../test/scenes/support.ts';
import type { Person } from '../../test/support/clinicDriver.ts';
import type { Cast } from './people.ts';
import type { Story } from './story.ts';

type Step = [action: 'asks' | 'answer' | 'addNote' | 'passToDoctor', text: string] | ['resolve'];

const DAY = 24 * 60;
const MINUTES_A_STEP = 3;

/** `ended` is how many minutes ago the last step happened. */
const CHATS: { member: string; ended: number; steps: Step[] }[] = [
  {
    member: 'Maya',
    ended: 3 * DAY,
    steps: [
      ['asks', 'I have a new phone, and my weigh-in reminder has gone quiet.'],
      [
        'answer',
        'Hello Maya. A new phone asks again: open Settings, then Reminders, and allow notifications.',
      ],
      ['asks', 'Thanks, reminders work now.'],
      ['resolve'],
    ],
  },
  {
    member: 'Noor',
    ended: 6 * DAY,
    steps: [
      ['asks', 'Can I bring in the weights from my old scale’s app?'],
      [
        'answer',
        'Yes. Export them there as a CSV file, then import it from the foot of the Progress tab.',
      ],
      ['resolve'],
    ],
  },
  {
    member: 'Ines',
    ended: 95,
    steps: [
      ['asks', 'I left my pen out of the fridge overnight. Can I still use it?'],
      ['answer', 'That is one for your doctor, Ines. I am passing it on now.'],
      [
        'passToDoctor',
        'Left her pen out of the fridge overnight, and asks whether she can still use it.',
      ],
    ],
  },
  {
    member: 'Kenji',
    ended: 11,
    steps: [
      ['asks', 'My steps have shown zero since the weekend.'],
      [
        'answer',
        'Sorry about that, Kenji. Which phone do you have, and does its health app show the steps?',
      ],
      [
        'addNote',
        'Probably lost the health permission in a system update. Offer a call if allowing it again does not help.',
      ],
      ['asks', 'An Android one. The health app has them all.'],
    ],
  },
  { member: 'Priya', ended: 18, steps: [['asks', 'My reminders have stopped.']] },
  { member: 'Omar', ended: 6, steps: [['asks', 'How do I switch to pounds?']] },
  { member: 'Felix', ended: 2, steps: [['asks', 'Can I move my consultation?']] },
];

export function support(story: Story, { members, support: agent }: Cast): void {
  const { clinic, moment } = story;
  const named = (name: string): Person =>
    members.find(({ displayName }) => displayName.startsWith(name)) as Person;
  const minutesAgo = (minutes: number, happen: () => Promise<unknown>): void => {
    const { date, time } = wallClock(plusMs(moment.now, -minutes * MINUTE_MS), moment.timeZone);
    story.at(daysBetween(date, moment.today), time, happen);
  };

  async function play(member: Person, [action, text = '']: Step): Promise<unknown> {
    const talk = await talkIn(clinic, member, 'support');
    const params = { id: talk.id };
    const speaker = action === 'asks' ? member : agent;
    await talk.read(speaker);
    if (action === 'asks' || action === 'answer') return talk.say(speaker, text);
    if (action === 'resolve') return agent.api(supportRoutes.resolve, { params, body: {} });
    return agent.api(supportRoutes[action], { params, body: { text } });
  }

  minutesAgo(30 * DAY, () =>
    clinic.addUser({
      role: 'support',
      email: 'remy.birchall@stepwell.test',
      displayName: 'Remy Birchall',
    }),
  );
  for (const { member, ended, steps } of CHATS) {
    steps.forEach((step, index) =>
      minutesAgo(ended + (steps.length - 1 - index) * MINUTES_A_STEP, () =>
        play(named(member), step),
      ),
    );
  }

  minutesAgo(2 * DAY, async () => {
    const params = await requestCallBack(clinic, named('Beatrix'), { topic: 'account' });
    await agent.api(callBackRoutes.claim, { params });
    await agent.api(callBackRoutes.logOutcome, { params, body: { outcome: 'reached' } });
  });
  // Numbers set aside for fiction.
  minutesAgo(25, () =>
    requestCallBack(clinic, named('Hugo'), {
      phone: '+44 7700 900456',
      topic: 'account',
      window: 4,
    }),
  );
  minutesAgo(4, () =>
    requestCallBack(clinic, named('Greta'), {
      phone: '+44 7700 900123',
      topic: 'consultation',
      note: 'My video link does not open.',
    }),
  );
}
