export * from './contracts';
export * from './user';
