export * from './audit-log-entry';
