export * from './loadPushSender';
export * from './pushSender';
