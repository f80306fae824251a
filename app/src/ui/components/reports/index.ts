export * from './ReportForm';
