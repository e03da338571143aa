export * from './risk-flag';
