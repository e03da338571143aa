export * from './format';
export * from './local-date';
export * from './moment';
export * from './timezone';
