export * from './database';
export * from './epochSql';
export * from './hashedInSql';
export * from './migrate';
export type * from './models';
