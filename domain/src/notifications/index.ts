export * from './alertNotices';
export * from './outages';
export * from './retries';
