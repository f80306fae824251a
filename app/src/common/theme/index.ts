export * from './colours';
export * from './metrics';
export * from './paperTheme';
export * from './surfaces';
export * from './typography';
