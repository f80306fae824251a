export { acceptReadings, MAX_BATCH } from './acceptReadings';
export type { IncomingReading } from './incomingReading';
export { readingJobs } from './jobs';
export { markReadingsChanged } from './markReadingsChanged';
export { registerSensors } from './registerSensors';
export { readingRoutes } from './routes';
