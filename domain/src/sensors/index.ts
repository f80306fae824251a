export * from './families';
export * from './hamperedChecks';
export * from './sources';
