export * from './patient-summary';
