/** Runs `steps` in order. A step that fails does not stop the others, and the run rejects at the end. */
export async function runSteps(steps: (() => Promise<unknown>)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} steps failed`);
}
