export const SCREENING_GROUPS = {
  thyroid: 'Thyroid and allergy',
  digestion: 'Digestion and kidneys',
  pregnancy: 'Pregnancy',
  other: 'Diabetes, surgery and wellbeing',
};
export type ScreeningGroup = keyof typeof SCREENING_GROUPS;

interface ScreeningItem {
  group: ScreeningGroup;
  /** What the member ticks. */
  statement: string;
  /** What the doctor reads. */
  name: string;
  /** Why it matters. Only a doctor sees this. */
  concern: string;
  contraindicates?: true;
}

const ITEMS = {
  thyroid_cancer: {
    group: 'thyroid',
    statement: 'I or a blood relative have had medullary thyroid cancer',
    name: 'Medullary thyroid carcinoma, own or family',
    concern: 'Contraindicated, with a boxed warning.',
    contraindicates: true,
  },
  men2: {
    group: 'thyroid',
    statement: 'I have multiple endocrine neoplasia type 2 (MEN 2)',
    name: 'MEN 2',
    concern: 'Contraindicated, with a boxed warning.',
    contraindicates: true,
  },
  serious_allergy: {
    group: 'thyroid',
    statement:
      'I have had a serious allergic reaction to a GLP-1 medicine or one of its ingredients',
    name: 'Serious hypersensitivity to a GLP-1 medicine',
    concern: 'Contraindicated for that drug and its excipients.',
    contraindicates: true,
  },
  pancreatitis: {
    group: 'digestion',
    statement: 'I have had pancreatitis',
    name: 'Past pancreatitis',
    concern: 'Labels stop treatment when an attack is suspected.',
  },
  gallbladder: {
    group: 'digestion',
    statement: 'I have had gallstones or another gallbladder problem',
    name: 'Gallbladder disease',
    concern: 'Stones and inflammation are linked to weight loss.',
  },
  gut_disease: {
    group: 'digestion',
    statement: 'I have a severe stomach or bowel condition, such as slow stomach emptying',
    name: 'Severe gastrointestinal disease',
    concern: 'Not recommended in severe gastroparesis.',
  },
  kidney_disease: {
    group: 'digestion',
    statement: 'I have kidney disease',
    name: 'Kidney disease',
    concern: 'Fluid lost through vomiting or diarrhoea can injure the kidneys.',
  },
  pregnant: {
    group: 'pregnancy',
    statement: 'I am pregnant, or might be',
    name: 'Pregnant, or might be',
    concern: 'Labels stop weight treatment in pregnancy.',
  },
  planning_pregnancy: {
    group: 'pregnancy',
    statement: 'I am planning a pregnancy',
    name: 'Planning a pregnancy',
    concern: 'Treatment stops first; semaglutide at least 2 months before.',
  },
  breastfeeding: {
    group: 'pregnancy',
    statement: 'I am breastfeeding',
    name: 'Breastfeeding',
    concern: 'Advice varies by product, and Rybelsus is not for use.',
  },
  oral_contraceptive: {
    group: 'pregnancy',
    statement: 'I take a contraceptive pill',
    name: 'Oral contraceptive',
    concern:
      'The label advises a non-oral or added barrier method after the start and each increase: 4 weeks for tirzepatide, 30 days for orforglipron.',
  },
  insulin: {
    group: 'other',
    statement: 'I take insulin or a sulfonylurea, such as gliclazide',
    name: 'Insulin or a sulfonylurea',
    concern: 'The risk of low blood sugar is higher.',
  },
  retinopathy: {
    group: 'other',
    statement: 'I have eye disease from diabetes',
    name: 'Diabetic retinopathy',
    concern: 'Labels warn of eye complications.',
  },
  anaesthesia: {
    group: 'other',
    statement: 'I have a procedure planned with a general anaesthetic or deep sedation',
    name: 'Planned anaesthesia or deep sedation',
    concern: 'Stomach contents can enter the lungs.',
  },
  eating_disorder: {
    group: 'other',
    statement: 'I have, or have had, an eating disorder',
    name: 'Eating disorder',
    concern: 'Consider referral to a specialist service.',
  },
  low_mood: {
    group: 'other',
    statement: 'I have low mood, or have had thoughts of harming myself',
    name: 'Low mood or thoughts of self-harm',
    concern: 'Not a current US label warning, but it needs assessing.',
  },
} satisfies Record<string, ScreeningItem>;

export type ScreeningKey = keyof typeof ITEMS;
export const SCREENING: Record<ScreeningKey, ScreeningItem> = ITEMS;
export const SCREENING_KEYS = Object.keys(ITEMS) as ScreeningKey[];

export function screeningKeysOf(group: ScreeningGroup): ScreeningKey[] {
  return SCREENING_KEYS.filter(key => SCREENING[key].group === group);
}

export function isUrgentInHistory(key: ScreeningKey): boolean {
  return key === 'pregnant' || !!SCREENING[key].contraindicates;
}
