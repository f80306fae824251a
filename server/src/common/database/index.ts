export * from './database';
export * from './epochSql';
export * from './migrate';
export type * from './models';
