/** Whole millijoules, which are watts times milliseconds. Unlike kWh, they add up exactly. */
export type Energy = number;

export const KWH: Energy = 3_600_000_000;

export const fromKwh = (kwh: number): Energy => Math.round(kwh * KWH);

/** To three places, rounded half up. */
export const toKwh = (energy: Energy): number => Math.round(energy / (KWH / 1000)) / 1000;
