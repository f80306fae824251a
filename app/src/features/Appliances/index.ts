export * from './endpoints';
export * from './pauseLengths';
