export * from './api';
export * from './ApiError';
export * from './createClient';
export type * from './Query';
