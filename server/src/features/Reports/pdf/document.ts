import PDFDocument from 'pdfkit';

import { drawText, REGULAR_FONT, type Style } from './text';

/** In points, on A4. */
export const PAGE = { left: 40, top: 44, width: 515, bottom: 786, footer: 804 };

/** Greys only, so that any printer gives the same page. */
export const COLOURS = { text: '#000', muted: '#444', rule: '#bbb' };

export type PdfDocument = PDFKit.PDFDocument;

/** Draws a section of the document, and yields after each completed page. */
export type Drawing = Generator<void, void>;

export function drawParagraph(
  document: PdfDocument,
  text: string,
  style: Style = 'body',
  gapBefore = 3,
): void {
  drawText(
    document,
    { text, style },
    { x: PAGE.left, y: document.y + gapBefore, width: PAGE.width },
  );
}

/** Adds a page if less than `height` points remain on the current one. */
export function* ensureSpace(document: PdfDocument, height: number): Drawing {
  if (document.y + height <= PAGE.bottom) return;
  document.addPage();
  yield;
}

function drawFooter(document: PdfDocument, title: string, pageNumber: number): void {
  const position = { x: PAGE.left, y: PAGE.footer };
  document.fillColor(COLOURS.muted);
  drawText(
    document,
    { text: title, style: 'body' },
    { ...position, width: PAGE.width - 60, height: 10, ellipsis: true },
  );
  drawText(
    document,
    { text: `Page ${pageNumber}`, style: 'body' },
    { ...position, width: PAGE.width, align: 'right' },
  );
  document.fillColor(COLOURS.text);
}

export function createDocument(title: string, generatedAt: number): PdfDocument {
  const document = new PDFDocument({
    size: 'A4',
    margins: { top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: 20 },
    font: REGULAR_FONT,
    lang: 'en-GB',
    displayTitle: true,
    autoFirstPage: false,
    info: { Title: title, Creator: 'Pennyfrost', CreationDate: new Date(generatedAt) },
  });
  let pageNumber = 0;
  document.on('pageAdded', () => {
    drawFooter(document, title, ++pageNumber);
    document.y = PAGE.top;
  });
  return document.addPage();
}
