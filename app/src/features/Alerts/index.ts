export * from './mergeAlertLists';
export * from './endpoints';
export * from './hooks';
