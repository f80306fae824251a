export * from './startStandIn';
