export * from './endpoints';
export * from './tariffValues';
