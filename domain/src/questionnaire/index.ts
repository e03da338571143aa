export * from './definitions';
export * from './response';
export * from './scoring';
