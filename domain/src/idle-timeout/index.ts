export * from './idle-timeout';
