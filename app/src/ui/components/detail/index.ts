export * from './ApplianceCost';
export * from './ApplianceLinks';
export * from './ApplianceNotices';
export * from './ApplianceSummary';
export * from './RoutinePanel';
