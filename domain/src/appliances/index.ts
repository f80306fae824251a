export * from './safeRanges';
export * from './sensorFields';
