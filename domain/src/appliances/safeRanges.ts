export interface SafeRange {
  minC: number;
  maxC: number;
}

export const APPLIANCE_TYPES = [
  'chilled_fridge',
  'display_fridge',
  'prep_counter',
  'freezer',
  'ice_cream_display',
  'custom',
] as const;
export type ApplianceType = (typeof APPLIANCE_TYPES)[number];

export const STANDARD_RANGES: Record<Exclude<ApplianceType, 'custom'>, SafeRange> = {
  chilled_fridge: { minC: 0, maxC: 5 },
  display_fridge: { minC: 0, maxC: 8 },
  prep_counter: { minC: 0, maxC: 5 },
  freezer: { minC: -25, maxC: -18 },
  ice_cream_display: { minC: -22, maxC: -15 },
};

export const CUSTOM_RANGE_BOUNDS: SafeRange = { minC: -40, maxC: 20 };

export const isInRange = (tempC: number, { minC, maxC }: SafeRange): boolean =>
  tempC >= minC && tempC <= maxC;
