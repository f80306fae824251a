export * from './CostPanel';
export * from './CostRanking';
export * from './FirstAppliance';
export * from './LastChecked';
export * from './OfflineBanner';
export * from './Shortcuts';
export * from './StatusBanners';
