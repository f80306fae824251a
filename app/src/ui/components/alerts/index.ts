export * from './AcknowledgeCard';
export * from './AlertCard';
export * from './MoreAlerts';
export * from './NotRestarted';
