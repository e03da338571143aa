export * from './context';
export * from './definitions';
export * from './documents';
export * from './for-each-document';
export * from './patient-transaction';
export * from './rate-limit';
export * from './run-steps';
