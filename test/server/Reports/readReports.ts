import { parse } from 'csv-parse/sync';

export const getReportPath = ({ site }, report, from, to = from, extraParams = {}) =>
  `/sites/${site.id}/reports/${report}?${new URLSearchParams({ from, to, ...extraParams })}`;

/** A report's rows, keyed by heading. */
export const readCsv = async (business, ...request) =>
  parse(await business.owner.get(getReportPath(business, ...request)), {
    bom: true,
    columns: true,
  });

/** The text of each page of the temperature record, in drawing order. */
export async function readPdf(business, ...dates) {
  const bytes = await business.owner.get(getReportPath(business, 'temperature.pdf', ...dates));
  // pdf2json reads this variable at import time, and otherwise logs a warning for each font.
  process.env.PDF2JSON_DISABLE_LOGS = '1';
  const { default: PDFParser } = await import('pdf2json');
  const { Pages } = await new Promise((resolve, reject) => {
    const parser = new PDFParser()
      .on('pdfParser_dataReady', resolve)
      .on('pdfParser_dataError', reject);
    parser.parseBuffer(bytes, 0);
  });
  return Pages.map(({ Texts }) =>
    Texts.map(({ R }) => decodeURIComponent(R[0].T).trim()).join(' '),
  );
}
