export * from './medication';
