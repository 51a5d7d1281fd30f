export * from './grades';
export * from './home';
export * from './labels';
