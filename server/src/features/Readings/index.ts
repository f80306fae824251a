export { acceptReadings, MAX_BATCH } from './acceptReadings';
export type { IncomingReading } from './incomingReading';
export { readingJobs } from './jobs';
export { latestReadings, type LatestReading } from './latestReadings';
export { markReadingsChanged } from './markReadingsChanged';
export { registerSensors } from './registerSensors';
export { readingRoutes } from './routes';
