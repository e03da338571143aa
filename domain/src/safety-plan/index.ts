export * from './edit';
export * from './safety-plan';
export * from './schemas';
