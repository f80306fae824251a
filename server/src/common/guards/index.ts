export * from './belongings';
export * from './feedKey';
export { MAX_FEED_BYTES } from './feedShare';
export * from './members';
export * from './people';
