export { LAST_CHECK } from './checker';
export { healthJobs } from './jobs';
export { readScenes } from './readScenes';
export { recheckAppliance } from './recheckAppliance';
export { healthRoutes } from './routes';
