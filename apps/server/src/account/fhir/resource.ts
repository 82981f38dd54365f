import { hash } from 'node:crypto';

/** FHIR allows no null, empty text or empty list, so a field with nothing to say is undefined. */
export interface Resource {
  resourceType: string;
  /** A UUID. */
  id: string;
  [field: string]: unknown;
}

export const addressOf = (id: string): string => `urn:uuid:${id}`;

export const referenceTo = (id: string): object => ({ reference: addressOf(id) });

/** `code` is from UCUM, and `unit` is what a person reads. */
export function quantity(value: number, code: string, unit = code): object {
  return { value, unit, system: 'http://unitsofmeasure.org', code };
}

export function notes(text: string | null): object[] | undefined {
  return text ? [{ text }] : undefined;
}

/** A UUID that is the same in every export, so that a system can import a bundle twice. */
export function stableId(...parts: string[]): string {
  return hash('sha256', parts.join('/')).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}
