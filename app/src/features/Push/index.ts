export * from './hooks';
export * from './saga';
export { pushSlice } from './slice';
