export * from './journal-entry';
export * from './journal-search';
export * from './journal-write';
