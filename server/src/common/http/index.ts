export * from './createApp';
export * from './listen';
export * from './refusal';
export * from './route';
