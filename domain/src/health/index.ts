export * from './contracts';
export * from './daily-values';
export * from './format';
export * from './health-sample';
export * from './sleep';
export * from './sync-plan';
