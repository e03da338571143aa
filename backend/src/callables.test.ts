import { AppError, ROLES } from '@seaglass/domain/core';
import fc from 'fast-check';

import { CALLABLE_EXAMPLES } from '../test-support/callable-examples';
import { scanFirestore } from '../test-support/database-scan';
import { createTestBackend } from '../test-support/test-backend';
import { callables } from './features';

const backend = createTestBackend();

const cases = callables.map((callable) => {
  const [roles, input] = CALLABLE_EXAMPLES[callable.contract.name] ?? [[], {}];
  return { name: callable.contract.name, callable, roles, input };
});
const privateCases = cases.filter(({ roles }) => roles !== 'public');

async function addUsers() {
  const [expert, admin] = await Promise.all([backend.addExpert(), backend.addAdmin()]);
  return { expert, admin, patient: await backend.addPatient({ expert }) };
}

/** Returns the refusal's reason, "accepted", or the error itself when it is not a refusal. */
function getOutcome(callable, user, input) {
  return backend.call(callable, user, input).then(
    () => 'accepted',
    (error) => (error instanceof AppError ? error.reason : error)
  );
}

/** Lists the path of `value` itself and of everything inside it. */
function listPaths(value) {
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return [[], ...entries.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

function replaceValue(value, [key, ...rest], replace) {
  if (key === undefined) return replace(value);
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceValue(value[key], rest, replace);
  return copy;
}

function enlargeValue(value) {
  if (typeof value === 'string') return value.padEnd(100_000, 'x');
  return Array.isArray(value) ? Array(5000).fill(value[0]) : [value];
}

/** JSON of any type but that of `value`. A cursor takes both strings and numbers. */
function createWrongTypeArbitrary(value) {
  const getType = (item) =>
    Array.isArray(item) ? 'array' : (typeof item).replace('number', 'string');
  return fc
    .jsonValue({ maxDepth: 2 })
    .filter((json) => json !== null && getType(json) !== getType(value));
}

describe('authorization', () => {
  it('has an example for every callable', () => {
    expect(cases.map(({ name }) => name).sort()).toEqual(Object.keys(CALLABLE_EXAMPLES).sort());
  });

  async function expectRefusals(listCallers, expectedReason) {
    for (const { name, callable, roles, input } of privateCases) {
      for (const user of listCallers(roles)) {
        const outcome = await getOutcome(callable, user, input);
        expect([name, user?.role, outcome]).toEqual([name, user?.role, expectedReason]);
      }
    }
  }

  it('refuses a signed-out client', () => expectRefusals(() => [null], 'session_ended'));

  it('refuses each role that is not listed', async () => {
    const users = await addUsers();
    const listOtherUsers = (roles) =>
      ROLES.filter((role) => !roles.includes(role)).map((role) => users[role]);
    await expectRefusals(listOtherUsers, 'permission_denied');
  });

  it('refuses a token of an ended session', async () => {
    const users = await addUsers();
    await expectRefusals(([role]) => [{ ...users[role], sessionVersion: 0 }], 'session_ended');
  });

  it("refuses a role claim that differs from the user's role", async () => {
    const { patient, admin } = await addUsers();
    await expectRefusals(
      ([role]) => [{ ...(role === 'patient' ? admin : patient), role }],
      'session_ended'
    );
  });
});

describe('input', () => {
  it('has only well-formed examples', () => {
    const invalidCases = cases.filter(
      ({ callable, input }) => !callable.contract.input.safeParse(input).success
    );
    expect(invalidCases.map(({ name }) => name)).toEqual([]);
  });

  async function expectInvalidInputs(listInputs) {
    const users = await addUsers();
    const documentsBefore = await scanFirestore(backend.context.firestore);
    for (const { name, callable, roles, input } of cases) {
      const outcomes = await Promise.all(
        listInputs(input).map(async ([path, data]) => [
          name,
          path,
          await getOutcome(callable, users[roles[0]] ?? null, data),
        ])
      );
      expect(outcomes.filter(([, , outcome]) => outcome !== 'invalid_input')).toEqual([]);
    }
    expect(await scanFirestore(backend.context.firestore)).toEqual(documentsBefore);
  }

  it('refuses an oversized value in any field, and changes nothing', () =>
    expectInvalidInputs((input) =>
      listPaths(input).map((path) => [path, replaceValue(input, path, enlargeValue)])
    ));

  it('refuses a value of the wrong type in any field, and changes nothing', () =>
    expectInvalidInputs((input) =>
      listPaths(input).flatMap((path, index) =>
        [1, 2].map((seed) => [
          path,
          replaceValue(
            input,
            path,
            (value) =>
              fc.sample(createWrongTypeArbitrary(value), {
                seed: seed * 100 + index,
                numRuns: 1,
              })[0]
          ),
        ])
      )
    ));

  it.each(['a/b', '..', '__reserved__'])('refuses the id %s, and changes nothing', (id) =>
    expectInvalidInputs((input) =>
      listPaths(input)
        .filter((path) => /(^id|(?<!push)Id|Ids\.0)$/.test(path.join('.')))
        .map((path) => [path, replaceValue(input, path, () => id)])
    )
  );

  it('answers well-formed input about unknown records without an internal error', async () => {
    const errors = [];
    for (const { name, callable, roles, input } of privateCases) {
      const outcome = await getOutcome(callable, (await addUsers())[roles[0]], input);
      if (typeof outcome !== 'string') errors.push([name, outcome]);
    }
    expect(errors).toEqual([]);
  });
});
