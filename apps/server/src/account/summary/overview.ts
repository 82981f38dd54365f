import {
  ageOn,
  bmiText,
  doseTally,
  doseText,
  formatDate,
  formatSigned,
  heightText,
  type Instant,
  intervalText,
  type Prescription,
  PRESCRIPTION_STATUS_NAMES,
  prescriptionAt,
  productFor,
  SEX_NAMES,
  takenDoses,
  wallClock,
  weightChangeText,
  weightProgress,
  weightText,
} from '@stepwell/domain';
import type { CareRecord } from '../careRecords.ts';

export interface KeyFigure {
  name: string;
  value: string;
  detail: string;
}

export function dateAndTime(instant: Instant, timeZone: string): string {
  const { date, time } = wallClock(instant, timeZone);
  return `${formatDate(date)}, ${time}`;
}

export function memberLine({ profile, moment }: CareRecord): string {
  return [
    `Born ${formatDate(profile.dob)} (${ageOn(moment.today, profile.dob)} years)`,
    SEX_NAMES[profile.sex],
    heightText(profile.heightCm, profile.units),
    profile.email,
    profile.doctorName && `Under the care of ${profile.doctorName}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function keyFigures({ profile, weights, doses }: CareRecord): KeyFigure[] {
  const { units, heightCm, joinedOn } = profile;
  const start = { date: joinedOn, weightKg: profile.startWeightKg };
  const latest = weights.findLast(({ date }) => date >= joinedOn) ?? start;
  const weighed = (name: string, { date, weightKg }: typeof start): KeyFigure => ({
    name,
    value: weightText(weightKg, units),
    detail: `${formatDate(date)} · BMI ${bmiText(weightKg, heightCm)}`,
  });
  const { changeKg, changePercent } = weightProgress(profile, latest.weightKg);
  const { taken, outOf } = doseTally(doses);
  const count = (status: string): string =>
    `${doses.filter(dose => dose.status === status).length} ${status}`;
  return [
    weighed('Start weight', start),
    weighed('Latest weight', latest),
    {
      name: 'Change',
      value: weightChangeText(changeKg, units),
      detail: `${formatSigned(changePercent)}% · goal ${weightText(profile.goalWeightKg, units)}`,
    },
    {
      name: 'Doses taken',
      value: `${taken} of ${outOf}`,
      detail: `${count('skipped')} · ${count('missed')}`,
    },
  ];
}

function versionText(version: Prescription, when: 'since' | 'from'): string {
  const ingredient = productFor(version)?.ingredient;
  const named = ingredient && !version.medicine.toLowerCase().includes(ingredient);
  const medicine = named ? `${version.medicine} (${ingredient})` : version.medicine;
  const status = `${PRESCRIPTION_STATUS_NAMES[version.status]} ${when} ${formatDate(version.effectiveOn)}`;
  return `${status}: ${doseText({ ...version, medicine })} ${intervalText(version.frequencyDays)}`;
}

/** What a clinician needs before anything else, as pairs of a label and a text. */
export function treatmentNow({ profile, prescriptions, doses, moment }: CareRecord): string[][] {
  const current = prescriptionAt(prescriptions, moment.now);
  const newest = prescriptions.at(-1);
  const last = takenDoses(doses).at(-1);
  return [
    ['Prescription', current ? versionText(current, 'since') : 'None from this clinic'],
    ...(!newest && profile.onGlp1
      ? [['Unconfirmed', 'The member reports a current GLP-1 prescription from elsewhere']]
      : []),
    ...(newest && newest !== current ? [['Yet to start', versionText(newest, 'from')]] : []),
    [
      'Last dose taken',
      last ? `${dateAndTime(last.takenAt, moment.timeZone)}: ${doseText(last)}` : 'None logged',
    ],
  ];
}
