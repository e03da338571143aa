import { createFunctions } from './create-functions';
import { callables, jobs, triggers } from './features';

const functions = createFunctions({ createContext: jest.fn(), secrets: ['SECRET'] });

it('deploys every callable, trigger and job under a name of its own', () => {
  expect(Object.keys(functions)).toHaveLength(callables.length + triggers.length + jobs.length);
});

it('gives every function 512 MiB and the secrets', () => {
  for (const { __endpoint: endpoint } of Object.values(functions)) {
    expect(endpoint).toMatchObject({
      availableMemoryMb: 512,
      secretEnvironmentVariables: [{ key: 'SECRET' }],
    });
  }
});
