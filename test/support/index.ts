export * from './business';
export * from './client';
export * from './readings';
export * from './standIn';
export * from './watching';
