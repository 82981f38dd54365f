import {
  bmiOf,
  dayOfMetric,
  hasSymptom,
  type Log,
  type PlainDate,
  roundTo,
  SEVERITY_NAMES,
  sleepOfDay,
  stepsOfDay,
  symptomName,
} from '@stepwell/domain';
import { group } from 'd3-array';
import type { CareRecord } from '../careRecords.ts';
import { notes, quantity, referenceTo, type Resource, stableId } from './resource.ts';

export interface Trackers {
  measurements: Log<'measurement'>[];
  activities: Log<'activity'>[];
  sleeps: Log<'sleep'>[];
}

interface Measure {
  category: string;
  loinc: string;
  display: string;
  ucum: string;
  unit?: string;
}

const MEASURES = {
  weight: { category: 'vital-signs', loinc: '29463-7', display: 'Body weight', ucum: 'kg' },
  height: { category: 'vital-signs', loinc: '8302-2', display: 'Body height', ucum: 'cm' },
  bmi: {
    category: 'vital-signs',
    loinc: '39156-5',
    display: 'Body mass index (BMI) [Ratio]',
    ucum: 'kg/m2',
  },
  waist: {
    category: 'exam',
    loinc: '8280-0',
    display: 'Waist Circumference at umbilicus by Tape measure',
    ucum: 'cm',
  },
  steps: {
    category: 'activity',
    loinc: '41950-7',
    display: 'Number of steps in 24 hour Measured',
    ucum: '/d',
    unit: 'steps per day',
  },
  sleep: { category: 'activity', loinc: '93832-4', display: 'Sleep duration', ucum: 'h' },
} satisfies Record<string, Measure>;

const CATEGORIES = 'http://terminology.hl7.org/CodeSystem/observation-category';

/** The member is the performer, since nobody at the clinic measured it. */
function selfReported(userId: string, key: string, category: string, date: PlainDate): Resource {
  return {
    resourceType: 'Observation',
    id: stableId(userId, key, date),
    status: 'final',
    category: [{ coding: [{ system: CATEGORIES, code: category }] }],
    subject: referenceTo(userId),
    performer: [referenceTo(userId)],
    effectiveDateTime: date,
  };
}

export function* measureObservations(
  { profile: { userId, heightCm, joinedOn, timeZone }, weights }: CareRecord,
  { measurements, activities, sleeps }: Trackers,
): Generator<Resource> {
  const measured = (measure: Measure, date: PlainDate, value: number, logId = ''): Resource => {
    const { category, loinc, display, ucum, unit } = measure;
    return {
      ...selfReported(userId, loinc + logId, category, date),
      code: { coding: [{ system: 'http://loinc.org', code: loinc, display }], text: display },
      valueQuantity: quantity(value, ucum, unit),
    };
  };

  yield measured(MEASURES.height, joinedOn, heightCm);
  for (const { date, weightKg, note } of weights) {
    yield { ...measured(MEASURES.weight, date, weightKg), note: notes(note) };
    yield measured(MEASURES.bmi, date, roundTo(bmiOf(weightKg, heightCm), 1));
  }
  for (const { id, date, waistCm } of measurements) {
    if (waistCm) yield measured(MEASURES.waist, date, waistCm, id);
  }
  const counted = activities.filter(({ steps }) => steps !== null);
  for (const [date, ofDay] of group(counted, ({ date }) => date))
    yield measured(MEASURES.steps, date, stepsOfDay(ofDay));
  for (const [date, ofDay] of group(sleeps, sleep => dayOfMetric(sleep, timeZone)))
    yield measured(MEASURES.sleep, date, roundTo(sleepOfDay(ofDay) / 60, 2));
}

export function* symptomObservations({ profile, symptoms }: CareRecord): Generator<Resource> {
  for (const { id, date, symptom, severity, note } of symptoms.filter(hasSymptom)) {
    yield {
      ...selfReported(profile.userId, `symptom ${id}`, 'survey', date),
      code: { text: symptomName(symptom) },
      valueCodeableConcept: { text: severity ? SEVERITY_NAMES[severity] : 'Present' },
      note: notes(note),
    };
  }
}
