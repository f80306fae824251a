export * from './job';
export * from './startJobs';
