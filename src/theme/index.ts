export * from './colors';
export * from './fonts';
export * from './metrics';
export * from './ThemeProvider';
export * from './useNavigationTheme';
