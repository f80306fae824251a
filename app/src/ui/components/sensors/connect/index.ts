export * from './KeyStep';
export * from './PasteStep';
export * from './SourceStep';
export * from './WatchStep';
