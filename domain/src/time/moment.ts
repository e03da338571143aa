// The 10-year data set saves 0.7 MB of bytecode. time.test.ts fails two years before it ends.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export { moment };
