import {
  acknowledgementId,
  type Dose,
  type LogInput,
  MINUTE_MS,
  type PlainDate,
  plusDays,
  plusMs,
  prescribingRoutes,
  productFor,
  SITE_NAMES,
  treatmentRoutes,
} from '@stepwell/domain';
import { noise } from './noise.ts';
import type { Cast, SampleMember } from './people.ts';
import type { Story } from './story.ts';

type Saved<T extends 'dose' | 'symptom'> = LogInput<T> & { id: string };

const DOSE_TIMES = ['19:00', '08:30', '20:00', '09:00'];
const SITES = Object.keys(SITE_NAMES);
const STEP_EFFECTS = ['nausea', 'nausea', 'constipation', 'tiredness', 'diarrhoea', 'headache'];

/** For how many days each of these members has logged no dose. */
const SILENT_DAYS: Record<string, number> = {
  'Priya Moonvale': 7,
  'Dev Sorrelwood': 14,
  'Lena Foxmallow': 18,
};

function answerTo(member: SampleMember, dose: Dose, index: number): Saved<'dose'> {
  const { prescriptionId, dueDate, dueAt } = dose;
  const answered = { id: `dose-${dueDate}`, prescriptionId, dueDate, dueAt };
  if (index === 6 && member.joinedDaysAgo % 2 === 1)
    return { ...answered, status: 'skipped', reason: 'Feeling ill' };
  return {
    ...answered,
    status: 'taken',
    takenAt: plusMs(dueAt, Math.round(noise(member.displayName, dueDate) * 40) * MINUTE_MS),
    site: productFor(dose)?.route === 'tablet' ? null : SITES[(index * 5) % SITES.length],
  };
}

/** Side effects come with the first two doses of a step, and then settle. */
function checkInAfter(member: SampleMember, dose: Dose, dosesOnStep: number): Saved<'symptom'>[] {
  const day = {
    id: `check-in-${dose.dueDate}`,
    date: plusDays(dose.dueDate, 1),
    appetite: 'low',
  } as const;
  if (dosesOnStep === 3) return [{ ...day, symptom: 'none' }];
  const luck = noise(member.displayName, 'feels', dose.doseMg);
  if (dosesOnStep > (luck < 0.5 ? 2 : 1)) return [];
  const symptom = STEP_EFFECTS[Math.floor(luck * STEP_EFFECTS.length)] ?? 'nausea';
  return [{ ...day, symptom, severity: luck < 0.25 && dosesOnStep === 1 ? 'moderate' : 'mild' }];
}

/** Answers, and returns, the doses that were due before `until`. */
async function logDoses(story: Story, member: SampleMember, until: PlainDate): Promise<Dose[]> {
  const { items } = await member.api(treatmentRoutes.doses, { params: { id: member.id } });
  const doses = items.filter(({ dueDate }) => dueDate < until);
  await story.log(
    member,
    'dose',
    doses.map((dose, index) => answerTo(member, dose, index)),
  );
  return doses;
}

const getLastSyncDaysAgo = ({ displayName }: SampleMember): number =>
  (SILENT_DAYS[displayName] ?? 0) + 1;

/** A prescription's warnings and a review's figures keep the doses as they stood, so those go in first. */
export function syncDosesBefore(story: Story, member: SampleMember, daysAgo: number): void {
  if (daysAgo >= getLastSyncDaysAgo(member))
    story.at(daysAgo, '07:00', () => logDoses(story, member, story.date(daysAgo)));
}

async function logHistory(story: Story, member: SampleMember, { doctor }: Cast): Promise<void> {
  const params = { id: member.id };
  const until = story.date(SILENT_DAYS[member.displayName] ?? 0);
  const doses = await logDoses(story, member, until);

  const checkIns = doses
    .flatMap((dose, index) =>
      checkInAfter(
        member,
        dose,
        index + 1 - doses.findIndex(({ doseMg }) => doseMg === dose.doseMg),
      ),
    )
    .filter(({ date }) => date < until);
  await story.log(member, 'symptom', checkIns);
  await doctor.api(treatmentRoutes.markSeen, {
    params,
    body: { reportIds: checkIns.map(({ id }) => id) },
  });

  const { items: versions } = await member.api(prescribingRoutes.list, { params });
  await story.log(
    member,
    'acknowledgement',
    versions.map(({ version, createdAt }) => ({
      id: acknowledgementId('prescription', version),
      seenAt: plusMs(createdAt, 25 * MINUTE_MS),
    })),
  );
}

export function treatment(story: Story, cast: Cast): void {
  const [maya, owen, , , felix] = cast.members;
  cast.members.forEach((member, index) => {
    if (member.course === 'new') return;
    const time = DOSE_TIMES[index % DOSE_TIMES.length] ?? '09:00';
    story.at(member.joinedDaysAgo, '07:10', () =>
      member.log('reminder', 'dose-time', { kind: 'dose', time, enabled: true }),
    );
    // All at the member's last sync, which keeps the first start short.
    story.at(getLastSyncDaysAgo(member), '21:00', () => logHistory(story, member, cast));
  });

  story.at(30, '07:40', () =>
    story.log(maya, 'reminder', [
      { id: 'weigh-in', kind: 'weigh_in', time: '07:30', enabled: true },
      { id: 'water-morning', kind: 'water', time: '11:00', enabled: true },
      { id: 'water-afternoon', kind: 'water', time: '15:30', enabled: true },
    ]),
  );
  story.at(0, '06:40', async () => {
    const note = 'Since last night. I can keep small sips down.';
    await owen?.log('symptom', 'vomiting', {
      date: story.date(0),
      symptom: 'vomiting',
      severity: 'severe',
      appetite: 'none',
      note,
    });
  });
  story.at(1, '17:15', async () => {
    await felix?.log('supply', 'out-of-stock', {
      date: story.date(1),
      note: 'Out of stock at both pharmacies near me.',
    });
  });
}
