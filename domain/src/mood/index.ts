export * from './daily-mood';
export * from './mood-entry';
