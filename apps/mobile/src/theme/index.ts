export * from './contrast';
export * from './createStyles';
export * from './palettes';
export * from './ThemeProvider';
export * from './tokens';
