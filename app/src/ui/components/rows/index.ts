export * from './CopyRow';
export * from './ListRow';
export * from './SwitchRow';
