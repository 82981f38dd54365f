export type MedicineRoute = 'injection' | 'tablet';

export const MEDICINE_ROUTE_NAMES: Record<MedicineRoute, string> = {
  injection: 'Injection under the skin',
  tablet: 'Tablet by mouth',
};

/** What a product's label says for adults. docs/prescribing.md gives the sources. */
export interface Product {
  name: string;
  ingredient: string;
  route: MedicineRoute;
  frequencyDays: number;
  /** Rising. The last is the maximum. */
  stepsMg: readonly number[];
  maintenanceMg: readonly number[];
  daysOnStep: number;
  leastGapHours: number;
  labelledFor: 'weight' | 'type 2 diabetes';
}

// Labels of daily products only forbid doubling up, so these hours are Stepwell's own.
const DAILY_GAP_HOURS = 12;
const UNKNOWN_GAP_HOURS = 24;

const WEEKLY_PEN = { route: 'injection', frequencyDays: 7, daysOnStep: 28 } as const;
const DAILY = { frequencyDays: 1, leastGapHours: DAILY_GAP_HOURS };
const TABLET = { ...DAILY, route: 'tablet', daysOnStep: 30 } as const;

const SEMAGLUTIDE_PEN = { ...WEEKLY_PEN, ingredient: 'semaglutide', leastGapHours: 48 };
const SEMAGLUTIDE_TABLET = { ...TABLET, ingredient: 'semaglutide' };
const TIRZEPATIDE = { ...WEEKLY_PEN, ingredient: 'tirzepatide', leastGapHours: 72 };
const DULAGLUTIDE = { ...WEEKLY_PEN, ingredient: 'dulaglutide', leastGapHours: 72 };
const LIRAGLUTIDE = {
  ...DAILY,
  ingredient: 'liraglutide',
  route: 'injection',
  daysOnStep: 7,
} as const;
const ORFORGLIPRON = { ...TABLET, ingredient: 'orforglipron' };

function product(
  name: string,
  form: Omit<Product, 'name' | 'labelledFor' | 'stepsMg' | 'maintenanceMg'>,
  labelledFor: Product['labelledFor'],
  stepsMg: number[],
  maintenanceMg = stepsMg.slice(-1),
): Product {
  return { name, ...form, labelledFor, stepsMg, maintenanceMg };
}

/** Products for weight come first, so an ingredient alone stands for its product for weight. */
export const FORMULARY: readonly Product[] = [
  product('Wegovy', SEMAGLUTIDE_PEN, 'weight', [0.25, 0.5, 1, 1.7, 2.4, 7.2], [1.7, 2.4]),
  product('Wegovy tablets', SEMAGLUTIDE_TABLET, 'weight', [1.5, 4, 9, 25]),
  product('Zepbound', TIRZEPATIDE, 'weight', [2.5, 5, 7.5, 10, 12.5, 15], [5, 10, 15]),
  product('Foundayo', ORFORGLIPRON, 'weight', [0.8, 2.5, 5.5, 9, 14.5, 17.2]),
  product('Saxenda', LIRAGLUTIDE, 'weight', [0.6, 1.2, 1.8, 2.4, 3]),
  product('Mounjaro', TIRZEPATIDE, 'type 2 diabetes', [2.5, 5, 7.5, 10, 12.5, 15], [5, 10, 15]),
  product('Ozempic', SEMAGLUTIDE_PEN, 'type 2 diabetes', [0.25, 0.5, 1, 2]),
  product('Ozempic tablets', SEMAGLUTIDE_TABLET, 'type 2 diabetes', [1.5, 4, 9]),
  product('Rybelsus', SEMAGLUTIDE_TABLET, 'type 2 diabetes', [3, 7, 14]),
  product('Victoza', LIRAGLUTIDE, 'type 2 diabetes', [0.6, 1.2, 1.8]),
  product('Trulicity', DULAGLUTIDE, 'type 2 diabetes', [0.75, 1.5, 3, 4.5]),
];

interface NamedMedicine {
  medicine: string;
  /** Tells tablets from injections where only the ingredient is named. */
  frequencyDays?: number;
}

function plain(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
}

function routeNamedIn(name: string): MedicineRoute | undefined {
  if (/tablet|oral|pill/.test(name)) return 'tablet';
  return /inject|subcut|pen/.test(name) ? 'injection' : undefined;
}

export function isBrandNamed(medicine: string, { name }: Product): boolean {
  return plain(medicine).includes(plain(name.replace(/ .*/, '')));
}

/** The product that a name means, by brand or else by ingredient, however it is written. */
export function productFor({ medicine, frequencyDays }: NamedMedicine): Product | undefined {
  const written = plain(medicine);
  const ofNamedRoute = (products: Product[]): Product | undefined =>
    products.find(({ route }) => route === routeNamedIn(written));

  const brand = FORMULARY.filter(candidate => isBrandNamed(medicine, candidate));
  if (brand.length > 0) return ofNamedRoute(brand) ?? brand[0];

  const generic = FORMULARY.filter(({ ingredient }) => written.includes(ingredient));
  return (
    ofNamedRoute(generic) ??
    generic.find(each => each.frequencyDays === frequencyDays) ??
    generic[0]
  );
}

/** Milligrams compare only within one product. */
export function isSameProduct(one: NamedMedicine, other: NamedMedicine): boolean {
  const nameOf = (named: NamedMedicine): string =>
    productFor(named)?.name ?? named.medicine.toLowerCase();
  return nameOf(one) === nameOf(other);
}

/** How many doses not taken in a row make a break, after which some labels restart lower. */
export function dosesInABreak({ frequencyDays }: NamedMedicine): number {
  return frequencyDays === 1 ? 3 : 2;
}

/** The fewest hours between two doses, also for a medicine outside the formulary. */
export function leastGapHours(named: NamedMedicine): number {
  return (
    productFor(named)?.leastGapHours ??
    (named.frequencyDays === 1 ? DAILY_GAP_HOURS : UNKNOWN_GAP_HOURS)
  );
}
