export * from './care-team';
export * from './contracts';
