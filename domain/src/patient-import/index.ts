export * from './contracts';
export type { DateOrder } from './date-spellings';
export * from './find-row-problem';
export * from './parse-patient-csv';
export * from './template';
