export * from './presentOrganisation';
export * from './routes';
