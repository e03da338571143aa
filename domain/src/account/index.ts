export * from './app-lock';
export * from './contracts';
