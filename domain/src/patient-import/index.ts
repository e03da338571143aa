export * from './contracts';
export type { DateOrder } from './date-spellings';
export * from './parse-patient-csv';
export * from './review-rows';
export * from './template';
