import { type Clinic, formatDate } from '@stepwell/domain';
import type { CareRecord } from '../careRecords.ts';
import { drawTimeline } from './drawTimeline.ts';
import { type KeyFigure, keyFigures, memberLine, treatmentNow } from './overview.ts';
import { CONTENT_WIDTH, drawHeading, INK, inType, MARGIN, newPdf, type Pdf } from './paper.ts';
import { toPrintableText } from './printableText.ts';
import { detailSections, type Room, type Section } from './sections.ts';

const TITLE = 'Treatment summary';
const TILE = { height: 52, gap: 8, padding: 8 };
const TABLE_HEADING_HEIGHT = 60;
const TWO_LINE_ROW_HEIGHT = 27;
const LABEL_AND_TEXT = [{ width: 105, textColor: INK.muted }, '*'];

function drawTitle(pdf: Pdf, record: CareRecord, { name, phone }: Clinic): void {
  const source = [name, phone, formatDate(record.moment.today)].filter(Boolean).join(' · ');
  inType(pdf, 'heading').text(TITLE);
  inType(pdf, 'caption').text(toPrintableText(source)).moveDown();
  inType(pdf, 'title').text(toPrintableText(record.profile.displayName));
  inType(pdf, 'body')
    .text(toPrintableText(memberLine(record)))
    .moveDown();
}

function drawFigures(pdf: Pdf, figures: KeyFigure[]): void {
  const top = pdf.y;
  const pitch = (CONTENT_WIDTH + TILE.gap) / figures.length;
  figures.forEach(({ name, value, detail }, index) => {
    const left = MARGIN + index * pitch;
    pdf.roundedRect(left, top, pitch - TILE.gap, TILE.height, TILE.padding).fill(INK.fill);
    inType(pdf, 'caption').text(name, left + TILE.padding, top + TILE.padding);
    inType(pdf, 'figure').text(value);
    inType(pdf, 'caption').text(detail);
  });
  pdf.y = top + TILE.height;
}

function drawSection(pdf: Pdf, { title, columns, rows, note }: Section): void {
  // A table starts on the next page if it would not fit, because its header row is not repeated.
  drawHeading(pdf, title, columns && TABLE_HEADING_HEIGHT + rows.length * TWO_LINE_ROW_HEIGHT);
  if (rows.length > 0) {
    const body = rows.map(cells => cells.map(toPrintableText));
    const head = columns && Object.keys(columns).map(text => ({ text, textColor: INK.muted }));
    inType(pdf, 'body').table({
      maxWidth: CONTENT_WIDTH,
      columnStyles: columns ? Object.values(columns) : LABEL_AND_TEXT,
      defaultStyle: {
        border: [0, 0, 0.5, 0],
        borderColor: INK.hairline,
        padding: [3, 6, 3, 0],
        textColor: INK.text,
      },
      data: head ? [head, ...body] : body,
    });
  }
  if (note) inType(pdf, 'caption').text(note, MARGIN, pdf.y + 3);
}

/** Every page names the member, since printed pages get parted. */
function drawFooters(pdf: Pdf, { profile }: CareRecord): void {
  const { count } = pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const top = pdf.page.maxY() + 6;
    // Text below the margin would otherwise start a new page.
    pdf.page.margins.bottom = 0;
    inType(pdf, 'caption')
      .text(
        `${toPrintableText(profile.displayName)}, born ${formatDate(profile.dob)} · Page ${page + 1} of ${count}`,
        MARGIN,
        top,
      )
      .text(
        `The member logged the weights, doses and side effects. “Missed” means not logged. Times are in ${profile.timeZone}.`,
      );
  }
}

export function drawSummary(record: CareRecord, clinic: Clinic, room: Room): Pdf {
  const pdf = newPdf({
    Title: TITLE,
    Author: clinic.name,
    Creator: 'Stepwell',
    CreationDate: new Date(record.moment.now),
  });
  drawTitle(pdf, record, clinic);
  drawFigures(pdf, keyFigures(record));
  drawSection(pdf, { title: 'Treatment now', rows: treatmentNow(record) });
  drawTimeline(pdf, record);
  for (const section of detailSections(record, room)) drawSection(pdf, section);
  drawFooters(pdf, record);
  return pdf;
}
