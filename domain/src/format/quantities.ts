import BigNumber from 'bignumber.js';

/** Not `Intl.NumberFormat`, whose first use loads locale data and delays the app's launch. */
const createFormatter =
  (decimalPlaces: number, { padded = true } = {}) =>
  (value: number): string => {
    const rounded = new BigNumber(value).decimalPlaces(decimalPlaces);
    const digits = padded ? rounded.abs().toFormat(decimalPlaces) : rounded.abs().toFormat();
    // A value that rounds to nothing has no sign: never "−0.0".
    return rounded.isLessThan(0) ? `−${digits}` : digits;
  };

export const formatWhole = createFormatter(0);
export const formatTenths = createFormatter(1);
const formatHundredths = createFormatter(2);
/** A setting as its owner would write it, with no padding: "5", "−18", "28.62". */
export const formatSetting = createFormatter(4, { padded: false });

export const formatPounds = (pence: number): string =>
  `${pence < 0 ? '−' : ''}£${formatHundredths(Math.abs(pence) / 100)}`;

export const formatKwh = (kwh: number): string =>
  `${kwh < 99.95 ? formatTenths(kwh) : formatWhole(kwh)} kWh`;

export const formatCelsius = (tempC: number): string => `${formatTenths(tempC)} °C`;

export const formatWatts = (watts: number): string => `${formatWhole(watts)} W`;

export const formatVolts = (volts: number): string => `${formatWhole(volts)} V`;

export const formatRange = ({ minC, maxC }: { minC: number; maxC: number }): string =>
  `${formatSetting(minC)} to ${formatSetting(maxC)} °C`;
