export * from './calendar';
export * from './durations';
export * from './periods';
export * from './spans';
