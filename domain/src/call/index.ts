export * from './signaling-message';
