export * from './app-error';
export * from './clock';
export * from './collections';
export * from './contract';
export * from './paths';
export * from './schemas';
