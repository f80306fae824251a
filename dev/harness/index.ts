export * from './retryUntilSuccess';
export * from './startHarness';
export * from './startProcess';
