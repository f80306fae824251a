export * from './endpoints';
export * from './freshness';
