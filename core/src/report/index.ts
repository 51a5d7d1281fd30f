export * from './net-sheet';
export * from './recommendation';
