import { AppError, parseInput } from '@seaglass/domain/core';

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '<': (actual, expected) => actual !== null && actual < expected,
  '<=': (actual, expected) => actual !== null && actual <= expected,
  '>': (actual, expected) => actual !== null && actual > expected,
  '>=': (actual, expected) => actual !== null && actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual.includes(expected),
};

function compareValues(orderBy, firstValues, secondValues) {
  const index = orderBy.findIndex((_, index) => firstValues[index] !== secondValues[index]);
  if (index === -1) return 0;
  return firstValues[index] < secondValues[index] === (orderBy[index][1] === 'asc') ? -1 : 1;
}

function runQuery(documents, { path, where = [], orderBy = [], startAfter, limit }) {
  const getValues = (data) => orderBy.map(([field]) => data[field]);
  return [...documents]
    .filter(([documentPath]) => documentPath.slice(0, documentPath.lastIndexOf('/')) === path)
    .map(([, data]) => data)
    .filter((data) =>
      where.every(([field, operator, value]) => OPERATORS[operator](data[field], value))
    )
    .sort((first, second) => compareValues(orderBy, getValues(first), getValues(second)))
    .filter((data) => !startAfter || compareValues(orderBy, getValues(data), startAfter) > 0)
    .slice(0, limit);
}

/** An in-memory `ServerClient` without rules or triggers. It is silent while `network` is offline. */
export function createStubServer(network) {
  const documents = new Map();
  const callHandlers = new Map();
  const listeners = new Set();

  function notifyListeners() {
    [...listeners].forEach((listener) => listener());
  }
  network.subscribe(notifyListeners);

  function subscribeToData(read, observer) {
    let lastJson;
    function notifyObserver() {
      if (!listeners.has(notifyObserver) || !network.getState().isOnline) return;
      const json = JSON.stringify(read());
      if (json === lastJson) return;
      lastJson = json;
      observer.onData(JSON.parse(json));
    }
    listeners.add(notifyObserver);
    void Promise.resolve().then(notifyObserver);
    return () => listeners.delete(notifyObserver);
  }

  async function runRequest(perform) {
    if (!network.getState().isOnline) throw new AppError('unavailable', 'The stub is offline');
    return perform();
  }

  /** Changes a document as the backend would. Null deletes it. */
  function setData(path, data) {
    if (data) documents.set(path, data);
    else documents.delete(path);
    notifyListeners();
  }

  return {
    setData,
    getData: (path) => documents.get(path) ?? null,
    listData: (path) => runQuery(documents, { path }),

    /** Answers `contract` with `handler`, and returns it as a mock that receives the parsed input. */
    handleCall(contract, handler = () => ({})) {
      callHandlers.set(contract.name, jest.fn(handler));
      return callHandlers.get(contract.name);
    },

    /** A callable without a handler is unavailable. */
    async call(contract, input) {
      const parsedInput = parseInput(contract.input, input);
      try {
        return await runRequest(() => {
          if (!callHandlers.has(contract.name)) throw new AppError('unavailable', 'No handler');
          return callHandlers.get(contract.name)(parsedInput);
        });
      } catch (error) {
        if (error instanceof AppError) {
          error.details.userMessage ??= contract.errorMessages?.[error.reason];
        }
        throw error;
      }
    },
    getDocument: (path) => runRequest(() => documents.get(path) ?? null),
    getQuery: (spec) => runRequest(() => runQuery(documents, spec)),
    countQuery: (spec) => runRequest(() => runQuery(documents, spec).length),
    subscribeToDocument: (path, observer) =>
      subscribeToData(() => documents.get(path) ?? null, observer),
    subscribeToQuery: (spec, observer) =>
      subscribeToData(() => runQuery(documents, spec), observer),
    setDocument: (path, data) => runRequest(() => setData(path, data)),
    updateDocument: (path, fields) =>
      runRequest(() => setData(path, { ...documents.get(path), ...fields })),
    deleteDocument: (path) => runRequest(() => setData(path, null)),
  };
}
