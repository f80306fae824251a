export * from './FindingCard';
export * from './SiteGlanceRow';
