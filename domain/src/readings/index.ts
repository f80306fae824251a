export * from './reading';
export * from './sensorIds';
export * from './silence';
export * from './usableValues';
