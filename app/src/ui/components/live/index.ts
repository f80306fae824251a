export * from './LiveFacts';
export * from './LiveTemperature';
export * from './LiveTile';
