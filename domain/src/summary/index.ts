export * from './patient-summary';
export * from './create-patient-summary';
