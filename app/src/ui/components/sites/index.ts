export * from './SiteForm';
