const withPlaces = (fewest: number, most = fewest) => {
  const digits = new Intl.NumberFormat('en-GB', {
    minimumFractionDigits: fewest,
    maximumFractionDigits: most,
  });
  return (value: number): string => {
    const size = digits.format(Math.abs(value));
    // A value that rounds to nothing has no sign: never "−0.0".
    return value < 0 && /[1-9]/.test(size) ? `−${size}` : size;
  };
};

export const formatWhole = withPlaces(0);
export const formatTenths = withPlaces(1);
const formatHundredths = withPlaces(2);
/** A setting as its owner would write it, with no padding: "5", "−18", "28.62". */
export const formatSetting = withPlaces(0, 4);

export const formatPounds = (pence: number): string =>
  `${pence < 0 ? '−' : ''}£${formatHundredths(Math.abs(pence) / 100)}`;

export const formatKwh = (kwh: number): string =>
  `${kwh < 99.95 ? formatTenths(kwh) : formatWhole(kwh)} kWh`;

export const formatCelsius = (tempC: number): string => `${formatTenths(tempC)} °C`;

export const formatWatts = (watts: number): string => `${formatWhole(watts)} W`;

export const formatVolts = (volts: number): string => `${formatWhole(volts)} V`;

export const formatRange = ({ minC, maxC }: { minC: number; maxC: number }): string =>
  `${formatSetting(minC)} to ${formatSetting(maxC)} °C`;
