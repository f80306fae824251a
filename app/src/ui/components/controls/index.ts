export * from './FilterBox';
export * from './IconButton';
export * from './PeriodTabs';
export * from './Pill';
export * from './SearchBox';
export * from './SegmentedTabs';
