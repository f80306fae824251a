export { acceptReadings, explain, MAX_BATCH } from './acceptReadings';
export { buildEnqueueSql } from './enqueueSql';
export { incomingReadingSchema, type IncomingReading } from './incomingReading';
export { readingJobs } from './jobs';
export { latestReadings, type LatestReading } from './latestReadings';
export { markReadingsChanged } from './markReadingsChanged';
export { neighbourSql, readSamples } from './readSamples';
export { registerSensors } from './registerSensors';
export { timeFault } from './timeFault';
