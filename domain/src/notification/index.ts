export * from './escalation';
export * from './notification';
export * from './preferences';
export * from './push';
export * from './support';
