import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');

/** One set of emulators and local servers. `npm run dev` and `npm test` each have their own. */
export interface Stack {
  host: string;
  stateDirectory: string;
  dataDirectory: string;
  clockFile: string;
  functionsDirectory: string;
  firebaseConfigFile: string;
}

export function defineStack(name: 'dev' | 'test' | 'benchmark', host = '127.0.0.1'): Stack {
  const stateDirectory = path.join(rootDirectory, '.cache', name);
  return {
    host,
    stateDirectory,
    dataDirectory: path.join(stateDirectory, 'data'),
    clockFile: path.join(stateDirectory, 'clock-offset'),
    // The emulator does not watch a path that has a directory whose name starts with a dot.
    functionsDirectory: path.join(rootDirectory, 'dev/backend/dist', name),
    // The CLI refuses rules and functions outside the directory of its configuration file.
    firebaseConfigFile: path.join(rootDirectory, `firebase.${name}.json`),
  };
}
