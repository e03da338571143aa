export * from './patient-summary';
export * from './create-patient-summary';
export * from './flag-priority';
export * from './patient-filter';
export * from './patient-row';
export * from './patient-sort';
export * from './review-period';
export * from './score-change';
