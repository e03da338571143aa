export * from './low-streak';
export * from './response-findings';
export * from './risk-flag';
