export * from './signaling-message';
export * from './signal';
