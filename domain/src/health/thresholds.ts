import { DAY, HOUR, MINUTE, SECOND } from '../time';

export const CHECKS = {
  healthEvery: 5 * MINUTE,
  doorsEvery: 30 * SECOND,
  overdueAfter: 11 * MINUTE,
  /** Older readings are costed and recorded, but neither judged nor learned from. */
  reachBack: 8 * DAY,
};

export const POWER_OFF = { belowWatts: 2, after: 10 * MINUTE };

export const WARM = {
  warnAfter: 15 * MINUTE,
  urgentAfter: 60 * MINUTE,
  urgentExcessC: 3,
  sustainedAfter: 90 * MINUTE,
  maskedAfterClosing: 10 * MINUTE,
};

export const COLD = { warnAfter: 30 * MINUTE };

export const COOLING = { aboveWatts: 50, window: 30 * MINUTE, riseC: 1.5 };

/** Running for 95% of six hours leaves 18 minutes. */
export const COMPRESSOR = { window: 6 * HOUR, mostIdle: 18 * MINUTE };

export const DOOR = {
  stuckAfter: 6 * HOUR,
  stages: [
    { after: 90 * SECOND, severity: 'info' },
    { after: 3 * MINUTE, severity: 'warning' },
    { after: 5 * MINUTE, severity: 'warning' },
    { after: 15 * MINUTE, severity: 'urgent' },
  ],
} as const;

export const BATTERY = { belowPct: 15 };

export const RESTS = {
  shortest: 5 * MINUTE,
  longest: 120 * MINUTE,
  needed: 3,
  within: DAY,
  rememberedFor: 3 * DAY,
  stretch: 1.5,
  longestLimit: 150 * MINUTE,
};

export const DEFROSTS = {
  longest: 90 * MINUTE,
  needed: 3,
  within: 7 * DAY,
  extraTime: 15 * MINUTE,
  extraC: 3,
  warmestC: 8,
  widensFor: 7 * DAY,
};
