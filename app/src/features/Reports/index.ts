export * from './endpoints';
export * from './reportPeriods';
