import {
  firstName,
  type HistoryAnswers,
  labelPlan,
  prescribingRoutes,
  type PrescriptionOrder,
  productFor,
} from '@stepwell/domain';
import type { Cast, SampleMember } from './people.ts';
import type { Story } from './story.ts';
import { syncDosesBefore } from './treatment.ts';

const PAUSED_DAYS_AGO = 20;
/** Reviews that fell due since then are still waiting for the doctor. */
const REVIEWED_UNTIL_DAYS_AGO = 5;

const MEDICINES: Record<string, string> = {
  Owen: 'Zepbound',
  Omar: 'Zepbound',
  Tomas: 'Zepbound',
  Idris: 'Zepbound',
  Anders: 'Zepbound',
  Ravi: 'Mounjaro',
  Kenji: 'Wegovy tablets',
};

const HISTORIES: Record<string, Partial<HistoryAnswers>> = {
  Maya: { conditions: 'High blood pressure', medicines: 'Ramipril 5 mg', allergies: 'Penicillin' },
  Owen: { applies: ['gallbladder'], conditions: 'Sleep apnoea. Gallstones in 2019.' },
  Lena: { conditions: 'Osteoarthritis in both knees', medicines: 'Paracetamol when needed' },
  Greta: { conditions: 'High cholesterol', medicines: 'Atorvastatin 20 mg' },
  Hugo: { applies: ['anaesthesia'], conditions: 'Torn knee cartilage, waiting for surgery' },
  Ravi: { applies: ['insulin'], conditions: 'Type 2 diabetes', medicines: 'Metformin, gliclazide' },
  Freya: { applies: ['oral_contraceptive'], conditions: 'Polycystic ovary syndrome' },
  Noor: { conditions: 'Asthma', medicines: 'Salbutamol inhaler', allergies: 'Latex' },
};

type Decision = Partial<PrescriptionOrder> & { daysAgo: number; doseMg: number };

function decisionsFor(
  story: Story,
  member: SampleMember,
  plan: ReturnType<typeof labelPlan>,
): Decision[] {
  const name = firstName(member.displayName);
  const lastDaysAgo = member.course === 'paused' ? PAUSED_DAYS_AGO + 1 : REVIEWED_UNTIL_DAYS_AGO;
  const decisions: Decision[] = [];
  let daysAgo = member.joinedDaysAgo;
  for (const [index, { doseMg, days }] of plan.entries()) {
    if (daysAgo < lastDaysAgo) break;
    decisions.push(
      index === 0
        ? {
            daysAgo,
            doseMg,
            reason: 'Start of treatment',
            note: `Welcome, ${name}. Tell me how the first doses go.`,
          }
        : {
            daysAgo,
            doseMg,
            reason: 'Last step well tolerated',
            note: 'That step went well, so we are moving up. Check in if you feel sick.',
          },
    );
    daysAgo -= days;
    if (name === 'Maya' && index === 1) {
      decisions.push({
        daysAgo,
        doseMg,
        reviewOn: story.date(daysAgo - 7),
        reason: 'Nausea',
        note: 'One more week on this amount, to let the nausea settle.',
      });
      daysAgo -= 7;
    }
  }
  const last = decisions.at(-1);
  if (member.course === 'paused' && last)
    decisions.push({
      daysAgo: PAUSED_DAYS_AGO,
      doseMg: last.doseMg,
      status: 'paused',
      reason: name === 'Hugo' ? 'Knee surgery' : 'Lasting reflux',
      note: 'No doses for now. We will talk before you start again.',
    });
  return decisions;
}

function tellHistory(story: Story, member: SampleMember, index: number): void {
  const name = firstName(member.displayName);
  const answer = (more: Partial<HistoryAnswers>) => () =>
    member.api(prescribingRoutes.answerHistory, {
      params: { id: member.id },
      // A range that Ofcom keeps for fiction.
      body: { applies: [], phone: `+44 7700 900${100 + index}`, ...HISTORIES[name], ...more },
    });
  const outsideGlp1 =
    name === 'Callum' ? { medicine: 'Wegovy', doseMg: 0.5, lastDoseOn: story.date(4) } : null;
  if (name !== 'Asha') story.at(member.joinedDaysAgo, '07:10', answer({ outsideGlp1 }));
  if (name === 'Ines')
    story.at(1, '18:20', answer({ medicines: 'Levothyroxine, since last week' }));
}

export function prescribing(story: Story, { members, doctor }: Cast): void {
  for (const [index, member] of members.entries()) {
    tellHistory(story, member, index);
    const name = firstName(member.displayName);
    const product = productFor({ medicine: MEDICINES[name] ?? 'Wegovy' });
    if (!product || member.course === 'new') continue;

    const plannedSteps = labelPlan(product);
    for (const [basedOn, { daysAgo, ...order }] of decisionsFor(
      story,
      member,
      plannedSteps,
    ).entries()) {
      if (basedOn > 0) syncDosesBefore(story, member, daysAgo);
      story.at(daysAgo, '08:00', () =>
        doctor.api(prescribingRoutes.prescribe, {
          params: { id: member.id },
          body: {
            medicine: product.name,
            frequencyDays: product.frequencyDays,
            startDate: story.date(daysAgo),
            tickedWarnings: HISTORIES[name]?.applies,
            plannedSteps,
            basedOn,
            ...order,
          },
        }),
      );
    }
  }
}
