export { type DayGroup, MIN_GROUP_DAY_COUNT } from './comparison';
export * from './find-patterns';
