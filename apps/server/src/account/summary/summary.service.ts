import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Injectable } from '@nestjs/common';
import { ClinicService } from '../../clinic/clinic.service.ts';
import { CareRecords } from '../careRecords.ts';
import type { Room } from './sections.ts';

const MOST_PAGES = 2;
const AMPLE: Room = { rows: 12, characters: 1000 };
const TIGHTER: Room[] = [
  { rows: 8, characters: 500 },
  { rows: 6, characters: 250 },
  { rows: 4, characters: 120 },
];

@Injectable()
export class SummaryService {
  constructor(
    private readonly clinic: ClinicService,
    private readonly records: CareRecords,
  ) {}

  /** A long record is drawn again, with fewer rows and shorter texts, until it fits. */
  async pdfOf(memberId: string): Promise<Buffer> {
    // Imported on first use, because PDFKit and its font engine are slow to load.
    const { drawSummary } = await import('./drawSummary.ts');
    const record = await this.records.of(memberId);
    const clinic = await this.clinic.get();
    let pdf = drawSummary(record, clinic, AMPLE);
    for (const room of TIGHTER) {
      if (pdf.bufferedPageRange().count <= MOST_PAGES) break;
      await nextTurn();
      pdf = drawSummary(record, clinic, room);
    }
    pdf.end();
    return buffer(pdf);
  }
}
