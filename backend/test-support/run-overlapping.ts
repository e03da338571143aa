/**
 * Starts two runs at once and holds the second one's transactions until the first has ended. The
 * second then acts on outdated query results, without the emulator's slow lock conflict.
 */
export function runOverlapping(context, run) {
  const firstRun = run(context);
  const firestore = Object.create(context.firestore);
  firestore.runTransaction = (update) =>
    firstRun.then(() => context.firestore.runTransaction(update));
  return Promise.all([firstRun, run({ ...context, firestore })]);
}
