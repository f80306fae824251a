export { LOGINS } from './business';
export * from './bringUpToDate';
export type { SiteKitchen } from './openKitchens';
