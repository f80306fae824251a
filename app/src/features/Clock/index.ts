export * from './formatAge';
export * from './slice';
