export * from './clientKey';
export * from './createRateLimits';
export type * from './rateLimits';
