import {
  CheckIn,
  ClockTime,
  type Dose,
  doseToAnswer,
  EMPTY_CHECK_IN,
  type Instant,
  instantAt,
  isAnswerAmbiguous,
  momentIn,
  PlainDate,
  type Prescription,
  Problem,
  TreatmentNote,
  versionTaken,
  wallClock,
} from '@stepwell/domain';
import { z } from 'zod';
import { toast } from '../../../components/index.ts';
import { newId, type SchemaForm, useSchemaForm } from '../../../hooks/index.ts';
import { present } from '../../../services/present.ts';
import { confirmIfTooNear } from '../components/confirmIfTooNear.ts';
import { momentOfRecord } from '../service/localDoses.ts';
import { useSaveCheckIn } from './useSaveCheckIn.ts';
import type { Treatment } from './useTreatment.ts';

const WholeTime = z.object({ date: PlainDate, time: ClockTime });

const DoseEntry = z.object({
  status: z.enum(['taken', 'skipped']),
  /** Null until the member picks a dose: the time taken then decides. */
  pickedId: z.string().nullable(),
  /** Null until the member changes it. */
  takenAt: z
    .object({ date: z.string(), time: z.string() })
    .refine(typed => WholeTime.safeParse(typed).success, 'Enter the day and the time.')
    .nullable(),
  site: z.string().nullable(),
  reason: TreatmentNote,
  checkIn: CheckIn,
});
export type DoseEntry = z.infer<typeof DoseEntry>;

interface Answer {
  dose: Dose | undefined;
  version: Prescription | undefined;
  takenAt: Instant;
}

export interface DoseForm extends Answer {
  form: SchemaForm<DoseEntry>;
  /** The dose whose record is being changed. */
  edited: Dose | undefined;
}

export interface DoseRequest {
  status: DoseEntry['status'];
  /** Without one, the sheet works out which dose is meant. */
  dose?: Dose;
}

export function useDoseForm(
  treatment: Treatment,
  { status, dose: given }: DoseRequest,
  onSaved: () => void,
): DoseForm {
  const { logs, doses, versions, moment } = treatment;
  const { timeZone } = moment;
  const saveCheckIn = useSaveCheckIn();
  const edited = given?.status === 'taken' || given?.status === 'skipped' ? given : undefined;

  const answerOf = (entry: DoseEntry, now: Instant): Answer => {
    const typed = WholeTime.safeParse(entry.takenAt).data;
    const before = edited?.takenAt ?? now;
    // A time that is left as it was keeps its seconds, which can decide between two versions.
    const isChanged =
      typed && JSON.stringify(typed) !== JSON.stringify(wallClock(before, timeZone));
    const takenAt = isChanged ? instantAt(typed.date, typed.time, timeZone) : before;
    const dose =
      doses.find(({ id }) => id === (given?.id ?? entry.pickedId)) ??
      given ??
      doseToAnswer(doses, versions, momentIn(takenAt, timeZone));
    const version =
      dose && entry.status === 'taken' && !edited?.takenAt
        ? versionTaken(dose, versions, takenAt, timeZone)
        : versions.find(({ id }) => id === dose?.prescriptionId);
    return { dose, version, takenAt };
  };

  const save = async (entry: DoseEntry): Promise<void> => {
    const { dose, version, takenAt } = answerOf(entry, momentOfRecord(versions, present()).now);
    if (!dose || !version)
      throw Problem.invalid({ takenAt: 'You had no prescription at that time.' });
    if (!given && !entry.pickedId && isAnswerAmbiguous(dose, doses, takenAt))
      throw Problem.invalid({ pickedId: 'Is this an extra dose, or your next one taken early?' });
    const id = edited?.id ?? newId();
    const answered = { prescriptionId: version.id, dueDate: dose.dueDate, dueAt: dose.dueAt };
    if (entry.status === 'skipped') {
      logs.save('dose', id, { ...answered, status: 'skipped', reason: entry.reason });
    } else {
      if (takenAt !== edited?.takenAt && !(await confirmIfTooNear(treatment, id, takenAt))) return;
      logs.save('dose', id, { ...answered, status: 'taken', takenAt, site: entry.site });
      saveCheckIn(entry.checkIn);
    }
    onSaved();
    toast(entry.status === 'taken' ? 'Dose saved' : 'Dose skipped');
  };

  const initial = {
    status,
    pickedId: null,
    takenAt: null,
    site: edited?.site ?? null,
    reason: edited?.reason ?? '',
  };
  const form = useSchemaForm(DoseEntry, { ...initial, checkIn: EMPTY_CHECK_IN }, save);
  return { form, edited, ...answerOf(form.values, moment.now) };
}
