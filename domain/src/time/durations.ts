export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
/** Twenty-four hours. A calendar day can be longer or shorter: use `dayStart` for those. */
export const DAY = 24 * HOUR;
