import type { DateRange } from '../time';

export const REPORTS = ['temperature.pdf', 'temperature.csv', 'costs.csv'] as const;
export type Report = (typeof REPORTS)[number];

export const REPORT_MEDIA_TYPES: Record<Report, string> = {
  'temperature.pdf': 'application/pdf',
  'temperature.csv': 'text/csv',
  'costs.csv': 'text/csv',
};

/** "corner-cafe-costs-2027-01-01-to-2027-01-31.csv": safe on any disk and in a header. */
export function reportFileName(report: Report, siteName: string, { from, to }: DateRange): string {
  const plain = siteName.normalize('NFKD').replace(/[\u0300-\u036f'’]/g, '');
  const words =
    plain
      .toLowerCase()
      .slice(0, 60)
      .match(/[a-z\d]+/g) ?? [];
  return [...words, report.replace('.', `-${from}-to-${to}.`)].join('-');
}
