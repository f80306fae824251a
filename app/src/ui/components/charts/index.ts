export * from './ApplianceCharts';
