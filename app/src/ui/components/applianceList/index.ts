export * from './ApplianceRow';
export * from './ListTools';
