export * from './quantities';
export * from './times';
