import PDFDocument from 'pdfkit';

/** In points, on A4. */
export const PAGE = { left: 40, top: 44, width: 515, bottom: 786, footer: 804 };

/** Greys only, so that any printer gives the same page. */
export const COLOURS = { text: '#000', muted: '#444', rule: '#bbb' };

const REGULAR = require.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf');
const BOLD = require.resolve('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');

const STYLES = {
  title: { font: BOLD, size: 22 },
  heading: { font: BOLD, size: 14 },
  subheading: { font: BOLD, size: 10.5 },
  lead: { font: REGULAR, size: 11 },
  body: { font: REGULAR, size: 8.5 },
  strong: { font: BOLD, size: 8.5 },
};
export type Style = keyof typeof STYLES;

export type PdfDocument = PDFKit.PDFDocument;

/** Draws a section of the document, and yields after each completed page. */
export type Drawing = Generator<void, void>;

export const setStyle = (document: PdfDocument, style: Style) =>
  document.font(STYLES[style].font, STYLES[style].size);

export function drawParagraph(
  document: PdfDocument,
  text: string,
  style: Style = 'body',
  gapBefore = 3,
): void {
  setStyle(document, style).text(text, PAGE.left, document.y + gapBefore, { width: PAGE.width });
}

/** Adds a page if less than `height` points remain on the current one. */
export function* ensureSpace(document: PdfDocument, height: number): Drawing {
  if (document.y + height <= PAGE.bottom) return;
  document.addPage();
  yield;
}

export function createDocument(title: string, generatedAt: number): PdfDocument {
  const document = new PDFDocument({
    size: 'A4',
    margins: { top: PAGE.top, left: PAGE.left, right: PAGE.left, bottom: 20 },
    font: REGULAR,
    lang: 'en-GB',
    displayTitle: true,
    autoFirstPage: false,
    info: { Title: title, Creator: 'Pennyfrost', CreationDate: new Date(generatedAt) },
  });

  let pageNumber = 0;
  document.on('pageAdded', () => {
    setStyle(document, 'body')
      .fillColor(COLOURS.muted)
      .text(title, PAGE.left, PAGE.footer, { width: PAGE.width - 60, height: 10, ellipsis: true })
      .text(`Page ${++pageNumber}`, PAGE.left, PAGE.footer, { width: PAGE.width, align: 'right' })
      .fillColor(COLOURS.text);
    document.y = PAGE.top;
  });
  return document.addPage();
}
