export * from './journal-entry';
