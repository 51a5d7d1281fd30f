export type { Colors } from './colors';
export * from './layout';
export * from './typography';
export * from './useTheme';
