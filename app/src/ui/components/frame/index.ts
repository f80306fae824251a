export * from './ListScreen';
export * from './Screen';
export * from './SnoozeBanner';
