export * from './endpoints';
export * from './timeTicks';
export * from './traces';
export * from './valueTicks';
