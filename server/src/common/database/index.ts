export * from './database';
export * from './migrate';
export type * from './models';
