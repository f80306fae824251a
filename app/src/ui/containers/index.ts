export * from './CrashBoundary';
export * from './LaunchContainer';
export * from './navigation/NavigationRoot';
export * from './NoticeContainer';
export * from './ThemeContainer';
