import {
  dayAndTime,
  doseText,
  formatDate,
  type Instant,
  intervalText,
  MEDICINE_ROUTE_NAMES,
  type Moment,
  type Prescription,
  PRESCRIPTION_STATUS_NAMES,
  productFor,
} from '@stepwell/domain';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { Glyph } from '../../../components/index.ts';

type Medicine = Pick<Prescription, 'medicine' | 'frequencyDays'>;

export function isTablet(medicine: Medicine): boolean {
  return productFor(medicine)?.route === 'tablet';
}

export function medicineIcon(medicine: Medicine): Glyph {
  return isTablet(medicine) ? Pill : Syringe;
}

/** For the middle of a sentence: "today at 09:05" or "Thu 7 Jan at 09:05". */
export function whenText(instant: Instant, moment: Moment): string {
  return dayAndTime(instant, moment)
    .replace(/^(Today|Yesterday|Tomorrow)/, day => day.toLowerCase())
    .replace(', ', ' at ');
}

/** "Every 7 days, on Thursdays" */
export function rhythmText({ frequencyDays, firstDoseOn }: Prescription): string {
  const interval = intervalText(frequencyDays).replace('e', 'E');
  return frequencyDays % 7 === 0 ? `${interval}, on ${formatDate(firstDoseOn, 'EEEE')}s` : interval;
}

/** When it is taken, unless it has been stopped, and how, where the formulary knows. */
export function directionsOf(version: Prescription): string[] {
  const route = productFor(version)?.route;
  return [
    version.status === 'active'
      ? rhythmText(version)
      : `No doses since ${formatDate(version.effectiveOn)}`,
    ...(route ? [MEDICINE_ROUTE_NAMES[route]] : []),
  ];
}

/** "Wegovy 0.5 mg", "Paused" or "Ended" */
export function termsText(version: Prescription): string {
  return version.status === 'active'
    ? doseText(version)
    : PRESCRIPTION_STATUS_NAMES[version.status];
}
