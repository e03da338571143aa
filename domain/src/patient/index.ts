export * from './assignment';
export * from './patient';
export * from './search-terms';
