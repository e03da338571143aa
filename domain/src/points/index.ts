export * from './points';
export * from './expected-balance';
