export * from './availability';
export * from './blocks';
export * from './slots';
