import { sumOf } from '@pennyfrost/domain/lists';

export const REGULAR_FONT =
  require.resolve('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf');
const BOLD_FONT = require.resolve('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');
/** Despite its file name, this covers the whole Basic Multilingual Plane. */
const FALLBACK_FONT = require.resolve('@fontsource/unifont/files/unifont-latin-400-normal.woff');

/** Characters outside Roboto's Latin, Greek, Cyrillic and punctuation blocks. */
const FALLBACK_RUN = /([\u0530-\u1dff\u2213-\ud7ff\uf900-\uffef]+)/u;

const STYLES = {
  title: { font: BOLD_FONT, size: 22 },
  heading: { font: BOLD_FONT, size: 14 },
  subheading: { font: BOLD_FONT, size: 10.5 },
  lead: { font: REGULAR_FONT, size: 11 },
  body: { font: REGULAR_FONT, size: 8.5 },
  strong: { font: BOLD_FONT, size: 8.5 },
};
export type Style = keyof typeof STYLES;

export interface StyledText {
  text: string;
  style: Style;
}

/** PDFKit has no font fallback, so text is split into runs of one font each. */
function splitIntoRuns({ text, style }: StyledText) {
  const { font, size } = STYLES[style];
  return text
    .split(FALLBACK_RUN)
    .map((part, index) => ({ text: part, font: index % 2 === 1 ? FALLBACK_FONT : font, size }))
    .filter((run) => run.text !== '');
}

export const measureText = (document: PDFKit.PDFDocument, styledText: StyledText): number =>
  sumOf(splitIntoRuns(styledText), ({ text, font, size }) =>
    document.font(font, size).widthOfString(text),
  );

export function drawText(
  document: PDFKit.PDFDocument,
  styledText: StyledText,
  { x, y, ...options }: { x: number; y: number } & PDFKit.Mixins.TextOptions,
): void {
  document.x = x;
  document.y = y;
  splitIntoRuns(styledText).forEach(({ text, font, size }, index, runs) => {
    document.font(font, size).text(text, { ...options, continued: index < runs.length - 1 });
  });
}
