import { COLUMN_LABELS } from './columns';

const { displayName, email, dateOfBirth, phone, expertEmail } = COLUMN_LABELS;

/**
 * The byte-order mark makes Excel open and save the file as UTF-8. There is no example row, because
 * one left in by mistake would become a patient.
 */
export const PATIENT_CSV_TEMPLATE = `\uFEFF${[displayName, email, dateOfBirth, phone, expertEmail].join(',')}\r\n`;
