export * from './appointment';
export * from './contracts';
export * from './deadlines';
export * from './format';
export * from './lists';
export * from './state-machine';
