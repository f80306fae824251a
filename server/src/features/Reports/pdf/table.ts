import { sumOf } from '@pennyfrost/domain/lists';

import { COLOURS, PAGE, drawParagraph, type Drawing, type PdfDocument } from './document';
import { drawText, measureText, type StyledText } from './text';

export const toPlainText = (text: string): StyledText => ({ text, style: 'body' });
export const toBoldText = (text: string): StyledText => ({ text, style: 'strong' });

interface CellLayout {
  width: number;
  /** Only `wrappedText` wraps, because line breaking is the slowest part of rendering. */
  contentType: 'wrappedText' | 'label' | 'number';
}

export interface Column<Item> extends CellLayout {
  title: string;
  /** The cell's paragraphs. */
  cell(item: Item): StyledText[];
}

type Cell = [CellLayout, StyledText[]];

const PADDING = { x: 4, y: 2.5 };
const LINE_HEIGHT = 10;

/** Any two wrapped lines hold more than one line's worth of text, which bounds the height. */
const estimateMaxHeight = (document: PdfDocument, [{ contentType, width }, paragraphs]: Cell) =>
  sumOf(paragraphs, (paragraph) => {
    const length = contentType === 'wrappedText' ? measureText(document, paragraph) : 0;
    return LINE_HEIGHT * (1 + 2 * Math.floor(length / (width - 2 * PADDING.x)));
  });

function drawRow(document: PdfDocument, cells: Cell[]): void {
  const top = document.y + PADDING.y;
  let [x, bottom] = [PAGE.left + PADDING.x, top];
  for (const [layout, paragraphs] of cells) {
    const width = layout.width - 2 * PADDING.x;
    let y = top;
    for (const paragraph of paragraphs) {
      if (layout.contentType === 'wrappedText') {
        drawText(document, paragraph, { x, y, width });
        y = document.y;
      } else {
        const indent =
          layout.contentType === 'number' ? width - measureText(document, paragraph) : 0;
        drawText(document, paragraph, { x: x + indent, y, lineBreak: false });
        y += LINE_HEIGHT;
      }
    }
    bottom = Math.max(bottom, y);
    x += layout.width;
  }
  document.y = bottom + PADDING.y;
  document
    .moveTo(PAGE.left, document.y)
    .lineTo(PAGE.left + PAGE.width, document.y)
    .stroke();
}

/** The caption and the column headings are repeated on each further page. */
export function* drawTable<Item>(
  document: PdfDocument,
  caption: string,
  columns: Column<Item>[],
  items: Item[],
): Drawing {
  function drawHeadings() {
    document.y += 6;
    document.lineWidth(0.5).strokeColor(COLOURS.text);
    drawRow(
      document,
      columns.map((column) => [column, [toBoldText(column.title)]]),
    );
    document.strokeColor(COLOURS.rule);
  }

  drawHeadings();
  for (const item of items) {
    const cells = columns.map((column): Cell => [column, column.cell(item)]);
    if (cells.some((cell) => document.y + estimateMaxHeight(document, cell) > PAGE.bottom)) {
      document.addPage();
      yield;
      drawParagraph(document, `${caption} (continued)`, 'subheading', 0);
      drawHeadings();
    }
    drawRow(document, cells);
  }
}
