import { z } from 'zod';

export const Severity = z.enum(['mild', 'moderate', 'severe'], 'Choose mild, moderate or severe.');
export type Severity = z.infer<typeof Severity>;
export const SEVERITY_NAMES: Record<Severity, string> = {
  mild: 'Mild',
  moderate: 'Moderate',
  severe: 'Severe',
};

export const Appetite = z.enum(
  ['none', 'low', 'usual', 'high'],
  'Choose none, low, usual or high.',
);
export type Appetite = z.infer<typeof Appetite>;
export const APPETITE_NAMES: Record<Appetite, string> = {
  none: 'Hardly any',
  low: 'Low',
  usual: 'Usual',
  high: 'High',
};

/** The `symptom` of a check-in that reports no side effect. */
export const NO_SYMPTOM = 'none';

/** Commonest first. The API takes other symptoms too, and shows them as written. */
export const SIDE_EFFECT_NAMES: Record<string, string> = {
  nausea: 'Nausea',
  vomiting: 'Vomiting',
  diarrhoea: 'Diarrhoea',
  constipation: 'Constipation',
  tiredness: 'Tiredness',
  stomach_pain: 'Stomach pain',
  headache: 'Headache',
  indigestion: 'Indigestion',
  dizziness: 'Dizziness',
  bloating: 'Bloating',
  belching: 'Belching or wind',
  reflux: 'Reflux',
  hair_loss: 'Hair loss',
  skin_sensation: 'Tingling skin',
  site_reaction: 'Injection-site reaction',
  other: 'Other symptom',
};

export interface RedFlag {
  symptom: string;
  name: string;
  signs: string;
  /** Whom the member is told to call first. */
  call: 'emergency' | 'clinic';
}

export const RED_FLAGS: readonly RedFlag[] = [
  {
    symptom: 'allergic_reaction',
    name: 'Swelling or trouble breathing',
    signs: 'Swollen face, lips, tongue or throat, trouble swallowing, a severe rash or fainting',
    call: 'emergency',
  },
  {
    symptom: 'overdose',
    name: 'Took too much medicine',
    signs: 'More than prescribed, even if you feel well',
    call: 'emergency',
  },
  {
    symptom: 'low_blood_sugar',
    name: 'Shaking, sweating or confusion',
    signs: 'Or slurred speech',
    call: 'emergency',
  },
  {
    symptom: 'self_harm',
    name: 'Thoughts of self-harm',
    signs: 'Or of ending your life',
    call: 'emergency',
  },
  {
    symptom: 'severe_stomach_pain',
    name: 'Severe stomach pain that lasts',
    signs: 'It may reach your back, with or without vomiting',
    call: 'clinic',
  },
  {
    symptom: 'lasting_sickness',
    name: 'Sickness that will not stop',
    signs: 'Nausea, vomiting or diarrhoea that goes on',
    call: 'clinic',
  },
  {
    symptom: 'gallbladder_signs',
    name: 'Yellow skin, or fever with pain',
    signs: 'Upper stomach pain, yellow eyes or pale stools',
    call: 'clinic',
  },
  {
    symptom: 'racing_heart',
    name: 'Racing heart',
    signs: 'For several minutes while you rest',
    call: 'clinic',
  },
  {
    symptom: 'vision_change',
    name: 'Changed vision',
    signs: 'Any new trouble seeing',
    call: 'clinic',
  },
  {
    symptom: 'neck_lump',
    name: 'Neck lump or hoarse voice',
    signs: 'A swelling or hoarseness that stays',
    call: 'clinic',
  },
];

interface Reported {
  symptom: string;
  severity: Severity | null;
}

export function redFlagOf(symptom: string): RedFlag | undefined {
  return RED_FLAGS.find(flag => flag.symptom === symptom);
}

export function hasSymptom({ symptom }: Pick<Reported, 'symptom'>): boolean {
  return symptom !== NO_SYMPTOM;
}

export function isUrgentSymptom(report: Reported): boolean {
  return hasSymptom(report) && (report.severity === 'severe' || !!redFlagOf(report.symptom));
}

const NAMES = new Map([
  [NO_SYMPTOM, 'No side effects'],
  ...Object.entries(SIDE_EFFECT_NAMES),
  ...RED_FLAGS.map(({ symptom, name }) => [symptom, name] as const),
]);

export function symptomName(symptom: string): string {
  return NAMES.get(symptom) ?? symptom;
}

/** "Mild nausea", or a red flag's own name. */
export function symptomText(report: Reported): string {
  const { symptom, severity } = report;
  const name = symptomName(symptom);
  if (!severity || !hasSymptom(report) || redFlagOf(symptom)) return name;
  return `${SEVERITY_NAMES[severity]} ${name.toLowerCase()}`;
}
