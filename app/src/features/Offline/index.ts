export * from './hooks';
export * from './saga';
export { offlineSlice } from './slice';
