export * from './observe';
export * from './watch';
export { isMasking } from './door';
export type { EndedExcursion, Warmth } from './probe';
