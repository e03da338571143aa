export * from './assignment';
export * from './patient';
