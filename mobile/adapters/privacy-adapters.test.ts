import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoBiometrics } from './expo-biometrics';
import { expoExportFiles } from './expo-export-files';
import { createLazyCrashReporter } from './lazy-crash-reporter';
import { createSentryCrashReporter } from './sentry-crash-reporter';

const mockFiles = new Map();

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('./sentry-crash-reporter', () => ({ createSentryCrashReporter: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    listUris = () => [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    get exists() {
      return this.listUris().length > 0;
    }
    create() {}
    write = (content) => mockFiles.set(this.uri, content);
    delete = () => this.listUris().forEach((uri) => mockFiles.delete(uri));
    move(destination) {
      destination.write(mockFiles.get(this.uri));
      this.delete();
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
});

describe('expoBiometrics', () => {
  it.each([
    [0, { success: false, error: 'not_enrolled' }, 'unavailable'],
    [1, { success: true }, 'succeeded'],
    [3, { success: false, error: 'user_cancel' }, 'failed'],
    [3, { success: false, error: 'lockout' }, 'failed'],
  ])('maps security level %i and %j to %s', async (level, reply, expectedResult) => {
    getEnrolledLevelAsync.mockResolvedValue(level);
    authenticateAsync.mockResolvedValue(reply);
    expect(await expoBiometrics.authenticate('Unlock')).toBe(expectedResult);
  });
});

describe('expoExportFiles', () => {
  const printedUri = 'file:///cache/Print/0b1c.pdf';

  it('shares the printed PDF under a readable name', async () => {
    mockFiles.set(printedUri, '%PDF');
    printToFileAsync.mockResolvedValue({ uri: printedUri, numberOfPages: 1 });
    await expoExportFiles.shareFile('pdf', await expoExportFiles.createFile('pdf', 'a.pdf', '<p>'));
    expect([...mockFiles]).toEqual([['file:///cache/Print/a.pdf', '%PDF']]);
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Print/a.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('removes its own files and those of an interrupted print', async () => {
    mockFiles.set(printedUri, '%PD').set('file:///cache/font.ttf', 'font');
    await expoExportFiles.createFile('json', 'a.json', '{}');
    expoExportFiles.removeFiles();
    expect([...mockFiles.keys()]).toEqual(['file:///cache/font.ttf']);
  });
});

describe('createLazyCrashReporter', () => {
  const sentry = { start: jest.fn(), reportError: jest.fn() };
  const error = new Error('Uncaught');
  const flushPromises = () => new Promise(setImmediate);

  async function dispatchError() {
    window.dispatchEvent(Object.assign(new Event('error'), { error }));
    await flushPromises();
  }

  beforeEach(() => {
    globalThis.window = new EventTarget();
    createSentryCrashReporter.mockReturnValue(sentry);
  });

  it('loads the SDK only for the first error, and reports that error', async () => {
    createLazyCrashReporter('dsn');
    await flushPromises();
    expect(sentry.start).not.toHaveBeenCalled();
    await dispatchError();
    expect(sentry.reportError).toHaveBeenCalledWith(error);
  });

  it('leaves uncaught errors to the SDK once it has started', async () => {
    createLazyCrashReporter('dsn').start();
    await flushPromises();
    await dispatchError();
    expect(sentry.start).toHaveBeenCalledTimes(1);
    expect(sentry.reportError).not.toHaveBeenCalled();
  });

  it('never loads the SDK without a DSN', async () => {
    createLazyCrashReporter(null).start();
    await dispatchError();
    expect(createSentryCrashReporter).not.toHaveBeenCalled();
  });
});
