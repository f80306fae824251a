export * from './playReadings';
export * from './readRecording';
export * from './replay';
