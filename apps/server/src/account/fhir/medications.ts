import {
  doseText,
  intervalText,
  MEDICINE_ROUTE_NAMES,
  type Prescription,
  productFor,
  siteName,
  standingVersions,
} from '@stepwell/domain';
import type { CareRecord } from '../careRecords.ts';
import { notes, quantity, referenceTo, type Resource, stableId } from './resource.ts';

type Regimen = Pick<Prescription, 'medicine' | 'doseMg' | 'frequencyDays'>;

const RXNORM = 'http://www.nlm.nih.gov/research/umls/rxnorm';

/** Any other medicine goes by its name alone. */
const INGREDIENT_CODES: Record<string, string> = {
  semaglutide: '1991302',
  tirzepatide: '2601723',
  liraglutide: '475968',
  dulaglutide: '1551291',
};

const REQUEST_STATUSES = { active: 'active', paused: 'on-hold', ended: 'stopped' };

// A missed dose is one that was never logged, which does not say that it was not taken.
const STATEMENT_STATUSES = { taken: 'completed', skipped: 'not-taken', missed: 'unknown' };

function medication(regimen: Regimen): object {
  const display = productFor(regimen)?.ingredient;
  const code = display && INGREDIENT_CODES[display];
  return { coding: code ? [{ system: RXNORM, code, display }] : undefined, text: regimen.medicine };
}

function dosage(regimen: Regimen): object {
  const route = productFor(regimen)?.route;
  return {
    route: route && { text: MEDICINE_ROUTE_NAMES[route] },
    doseAndRate: [{ doseQuantity: quantity(regimen.doseMg, 'mg') }],
  };
}

function instruction(version: Prescription, next: Prescription | undefined): object {
  const boundsPeriod = { start: version.effectiveAt, end: next?.effectiveAt };
  return {
    text: `${doseText(version)} ${intervalText(version.frequencyDays)}`,
    timing: {
      repeat: { boundsPeriod, frequency: 1, period: version.frequencyDays, periodUnit: 'd' },
    },
    ...dosage(version),
  };
}

/** One for each version of the prescription. */
export function medicationRequests({ prescriptions, moment }: CareRecord): Resource[] {
  const standing = standingVersions(prescriptions);
  return prescriptions.map((version, index) => {
    const stands = standing.includes(version);
    const next = stands ? standing[standing.indexOf(version) + 1] : undefined;
    const status = next && next.effectiveAt <= moment.now ? 'ended' : version.status;
    const prior = prescriptions[index - 1];
    return {
      resourceType: 'MedicationRequest',
      id: version.id,
      status: stands ? REQUEST_STATUSES[status] : 'cancelled',
      intent: 'order',
      medicationCodeableConcept: medication(version),
      subject: referenceTo(version.userId),
      authoredOn: version.createdAt,
      requester: { display: version.doctorName },
      note: notes([version.reason, version.note].filter(Boolean).join('\n\n')),
      dosageInstruction: [instruction(version, next)],
      priorPrescription: prior && referenceTo(prior.id),
    };
  });
}

/** One for each dose that was taken, skipped or missed. */
export function* medicationStatements({ profile, doses }: CareRecord): Generator<Resource> {
  for (const dose of doses) {
    if (dose.status === 'due') continue;
    yield {
      resourceType: 'MedicationStatement',
      id: stableId(profile.userId, 'dose', dose.id),
      basedOn: [referenceTo(dose.prescriptionId)],
      status: STATEMENT_STATUSES[dose.status],
      statusReason: notes(dose.status === 'missed' ? 'Not logged' : dose.reason),
      medicationCodeableConcept: medication(dose),
      subject: referenceTo(profile.userId),
      effectiveDateTime: dose.takenAt ?? dose.dueAt,
      dosage: [{ site: dose.site ? { text: siteName(dose.site) } : undefined, ...dosage(dose) }],
    };
  }
}
