export * from './NewTariff';
export * from './TariffCorrection';
export * from './TariffHistory';
