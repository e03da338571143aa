export * from './chat-message';
export * from './contracts';
export * from './prompt';
