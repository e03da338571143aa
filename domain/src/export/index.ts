export * from './chart-intervals';
export * from './contracts';
export * from './decrypt-records';
export * from './period';
export * from './records';
