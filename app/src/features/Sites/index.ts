export * from './endpoints';
export * from './timezones';
