import { string } from '@json2csv/formatters';
import { Parser } from '@json2csv/plainjs';

/** Each field's heading, in order. */
type Columns = Record<string, string>;
export type CsvRow<ColumnSet extends Columns> = {
  [Field in keyof ColumnSet]?: string | number | null;
};

const ROWS_PER_CHUNK = 250;
const EOL = '\r\n';

/** Text that a spreadsheet would run as a formula or, like "3/4", turn into a date. */
const NEEDS_ESCAPING = /^\s*[=+\-@＝＋－＠]|^\d+[-/]\d+$/;

const quoteString = string();
const formatters = {
  string: (text: string) => quoteString(NEEDS_ESCAPING.test(text) ? `'${text}` : text),
};

export function* serialiseCsv<ColumnSet extends Columns>(
  columns: ColumnSet,
  rows: Iterable<CsvRow<ColumnSet>>,
) {
  const fields = Object.entries(columns).map(([value, label]) => ({ value, label }));
  const body = new Parser({ fields, formatters, eol: EOL, header: false });
  // Without the byte order mark, Excel misreads "£" and "°".
  yield new Parser({ fields, withBOM: true }).parse([]) + EOL;

  const batch: object[] = [];
  for (const row of rows) {
    if (batch.push(row) === ROWS_PER_CHUNK) yield body.parse(batch.splice(0)) + EOL;
  }
  if (batch.length > 0) yield body.parse(batch) + EOL;
}
