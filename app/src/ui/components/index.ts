export * from './cards';
export * from './controls';
export * from './feedback';
export * from './form';
export * from './frame';
export * from './rows';
