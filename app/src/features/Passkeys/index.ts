export * from './askDevice';
export * from './endpoints';
export * from './slice';
