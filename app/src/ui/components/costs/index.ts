export * from './CostCaveat';
export * from './CostFigure';
export * from './wording';
