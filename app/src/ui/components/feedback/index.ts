export * from './Banner';
export * from './EmptyState';
export * from './ErrorText';
export * from './InAppOnlyBanner';
export * from './OfflineBanner';
export * from './QueryState';
