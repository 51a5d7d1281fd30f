export * from './dates';
export * from './listings';
export * from './numbers';
export * from './text';
