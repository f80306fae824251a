export * from './CostPanel';
export * from './CostRanking';
export * from './FirstAppliance';
export * from './LastChecked';
export * from './Shortcuts';
export * from './StatusBanners';
