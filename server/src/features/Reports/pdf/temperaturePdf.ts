import { formatDateRange, formatRange } from '@pennyfrost/domain/format';
import { groupBy } from '@pennyfrost/domain/lists';

import type { TemperatureRecord } from '../record/record';
import { formatLocalTime } from '../labels';
import { createAlertColumns, createChangeColumns } from './eventColumns';
import { createDayColumns, SUMMARY_COLUMNS } from './figureColumns';
import {
  createDocument,
  ensureSpace,
  drawParagraph,
  type Drawing,
  type PdfDocument,
} from './document';
import { drawTable, type Column } from './table';

const NOTES = [
  'Figures are air temperatures from the sensor in each appliance, not the temperature of the food. Averages are weighted by time.',
  'Time out of range is judged by the safe range in force at that moment, and includes defrosts and door openings, which often raise no alert. A day on which the range changed is listed under the new one.',
  '“No data” is time with no usable reading. “Paused” is time when checks were switched off; readings still count. A blank means none.',
];

const formatRecordDates = (record: TemperatureRecord) => formatDateRange(record, 'D MMMM YYYY');

function* drawSection<Item>(
  document: PdfDocument,
  title: string,
  columns: Column<Item>[],
  items: Item[],
): Drawing {
  if (items.length === 0) return;
  // A title is kept with the first rows under it.
  yield* ensureSpace(document, 110);
  drawParagraph(document, title, 'subheading', 12);
  yield* drawTable(document, title, columns, items);
}

function* drawSummary(document: PdfDocument, record: TemperatureRecord): Drawing {
  const { organisation, site, timezone, generatedAt, appliances } = record;
  drawParagraph(document, 'Temperature record', 'title', 0);
  drawParagraph(document, `${organisation}, ${site}`, 'heading', 6);
  drawParagraph(document, formatRecordDates(record), 'lead');
  drawParagraph(
    document,
    `Made by Pennyfrost on ${formatLocalTime(generatedAt, timezone)}. Times are local to the site (${timezone}).`,
    'body',
    10,
  );
  for (const note of NOTES) drawParagraph(document, note);

  yield* drawSection(document, 'Summary', SUMMARY_COLUMNS, appliances);
  if (appliances.length === 0)
    drawParagraph(document, 'No appliance was monitored on these dates.', 'lead', 14);
}

function* drawRecord(document: PdfDocument, record: TemperatureRecord): Drawing {
  const columns = {
    days: createDayColumns(record),
    changes: createChangeColumns(record.timezone),
    alerts: createAlertColumns(record.timezone),
  };

  yield* drawSummary(document, record);
  for (const { name, isDeleted, totals, days, changes, alerts } of record.appliances) {
    document.y += 26;
    yield* ensureSpace(document, 170);
    drawParagraph(document, name, 'heading', 0);
    if (totals.minTempC === null) {
      drawParagraph(document, 'No temperature readings on these dates.');
    } else {
      for (const [range, daysInRange] of groupBy(days, (day) => day.range)) {
        yield* drawSection(
          document,
          `${name}: safe range ${formatRange(range)}`,
          columns.days,
          daysInRange,
        );
      }
    }
    yield* drawSection(document, `${name}: pauses and changes`, columns.changes, changes);
    yield* drawSection(document, `${name}: alerts`, columns.alerts, alerts);
    if (isDeleted) drawParagraph(document, 'Any alerts were removed with the appliance.');
    else if (alerts.length === 0) drawParagraph(document, 'No alerts on these dates.');
  }
  yield* ensureSpace(document, 24);
  drawParagraph(document, 'End of record', 'strong', 14);
}

/** Yields the bytes of each page as soon as it is rendered. */
export async function* renderTemperaturePdf(record: TemperatureRecord) {
  const document = createDocument(
    `Temperature record, ${formatRecordDates(record)}, ${record.site}`,
    record.generatedAt,
  );
  const drawing = drawRecord(document, record);
  while (!drawing.next().done) yield document.read() ?? '';
  document.end();
  yield* document;
}
