export * from './findSavings';
export type { DayConditions } from './history';
