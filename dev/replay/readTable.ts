import { CsvError, parse } from 'csv-parse/sync';

import { PlainError } from '../command';

const DELIMITERS = [',', ';', '\t', '|'];

export interface Row {
  line: number;
  cells: string[];
}

/** "Temp C", "temp_c" and "tempC" are one heading. */
export const foldHeading = (heading: string): string =>
  heading.toLowerCase().replace(/[^a-z]/g, '');

function readRows(csv: Buffer, delimiter: string): Row[] {
  const rows: Row[] = [];
  try {
    parse(csv, {
      delimiter,
      bom: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      on_record(cells, { lines }) {
        rows.push({ line: lines, cells: cells.map((cell) => cell.trim()) });
        return null;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? new PlainError(error.message) : error;
  }
  return rows;
}

/** The rows below the first that has the `key` heading, whichever delimiter shows it. */
export function readTable(csv: Buffer, key: string) {
  const isHeader = ({ cells }: Row) => cells.length > 1 && cells.map(foldHeading).includes(key);
  for (const delimiter of DELIMITERS) {
    const rows = readRows(csv, delimiter);
    const header = rows.find(isHeader);
    if (!header) continue;
    return {
      headings: header.cells.map(foldHeading),
      rows: rows.filter((row) => row.line > header.line && !isHeader(row)),
    };
  }
  throw new PlainError(`The file has no header row with "${key}" and another column.`);
}
