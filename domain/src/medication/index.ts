export * from './adherence';
export * from './contracts';
export * from './dose-record';
export * from './dose-slots';
export * from './list-doses';
export * from './medication';
export * from './medication-changes';
