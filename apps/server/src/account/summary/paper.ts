import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

// The fonts built into PDF lack many accents. The bundler copies these two by their addresses.
const REGULAR = fileURLToPath(
  new URL('../../../../mobile/assets/fonts/Inter-Regular.ttf', import.meta.url),
);
const SEMIBOLD = fileURLToPath(
  new URL('../../../../mobile/assets/fonts/Inter-SemiBold.ttf', import.meta.url),
);

export const MARGIN = 44;
export const CONTENT_WIDTH = 507;

export const INK = {
  text: '#0B1220',
  muted: '#666677',
  hairline: '#E5E5EA',
  fill: '#F5F5F9',
  accent: '#006DB8',
  accentTint: '#E8F5FF',
  accentWash: '#D3EBFF',
  warning: '#B45309',
  danger: '#D4183D',
};

const TYPE = {
  title: { font: SEMIBOLD, size: 18, color: INK.text },
  figure: { font: SEMIBOLD, size: 13, color: INK.text },
  heading: { font: SEMIBOLD, size: 10.5, color: INK.accent },
  body: { font: REGULAR, size: 8.5, color: INK.text },
  caption: { font: REGULAR, size: 7.5, color: INK.muted },
};

export function inType(pdf: Pdf, style: keyof typeof TYPE): Pdf {
  const { font, size, color } = TYPE[style];
  return pdf.font(font).fontSize(size).fillColor(color);
}

export function newPdf(info: PDFKit.DocumentInfo): Pdf {
  return new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font: REGULAR,
    lang: 'en',
    bufferPages: true,
    info,
  });
}

/** Starts a new page first if less than `roomNeeded` is left, so that no heading stands alone. */
export function drawHeading(pdf: Pdf, title: string, roomNeeded = 80): void {
  if (pdf.y + roomNeeded > pdf.page.maxY()) pdf.addPage();
  else pdf.y += 14;
  inType(pdf, 'heading').text(title, MARGIN, pdf.y).moveDown(0.3);
}
