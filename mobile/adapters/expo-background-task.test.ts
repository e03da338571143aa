import { getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { expoBackgroundTask } from './expo-background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('expoBackgroundTask', () => {
  it('registers the task that it defined', async () => {
    getStatusAsync.mockResolvedValue(2);
    expoBackgroundTask.setHandler(async () => {});
    expect(await expoBackgroundTask.register()).toBe(true);
    expect(registerTaskAsync.mock.calls[0][0]).toBe(defineTask.mock.calls[0][0]);
  });

  it('reports a restriction, which the library would skip silently', async () => {
    getStatusAsync.mockResolvedValue(1);
    expect(await expoBackgroundTask.register()).toBe(false);
  });

  it('reports a failed run to the system', async () => {
    expoBackgroundTask.setHandler(() => Promise.reject(new Error('Offline')));
    expect(await defineTask.mock.calls[0][1]()).toBe(2);
  });
});
