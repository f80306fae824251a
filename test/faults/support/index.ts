export * from './deployment';
export * from './site';
export * from './readings';
export * from './scenario';
