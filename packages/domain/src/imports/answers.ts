import { Problem } from '../api/index.ts';
import type { PlainDate } from '../time/index.ts';

export type FileUnit = 'kg' | 'lb' | 'st' | 'g';
export type DateOrder = 'day first' | 'month first';

/** What a file cannot say for itself. */
export interface ImportAnswers {
  unit?: FileUnit;
  dateOrder?: DateOrder;
  person?: string;
  /** Decides the day of a time that is marked as UTC. */
  timeZone?: string;
  /** Later dates are skipped. */
  today?: PlainDate;
}

export interface ImportQuestion {
  asks: 'unit' | 'date order' | 'person';
  cause: string;
  choices: { text: string; answer: ImportAnswers }[];
}

export function unreadable(cause: string): Problem {
  return new Problem(400, 'unreadable_file', cause);
}

const LARGEST_FILE_MB = 5;

export function checkImportSize(bytes: number): void {
  if (bytes > LARGEST_FILE_MB * 1024 * 1024) {
    throw new Problem(
      413,
      'too_large',
      `This file is over ${LARGEST_FILE_MB} MB. Export only your weights, or a shorter period.`,
    );
  }
}
