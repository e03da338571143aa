export * from './detect-crisis-language';
