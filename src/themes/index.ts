export * from './colors';
export * from './metrics';
export * from './navigation-themes';
export * from './ThemeProvider';
export * from './typography';
