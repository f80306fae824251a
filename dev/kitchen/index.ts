export * from './createKitchen';
export * from './faults';
export * from './units';
export type { SentReading } from './sensors';
