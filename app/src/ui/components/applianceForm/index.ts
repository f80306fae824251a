export * from './ApplianceForm';
export * from './PauseForm';
export * from './PauseInForce';
