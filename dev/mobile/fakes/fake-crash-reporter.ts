import type { CrashReporter } from '@/adapters/crash-reporter';

export function createFakeCrashReporter(): CrashReporter & { errors: unknown[] } {
  const errors: unknown[] = [];
  return { errors, start() {}, reportError: (error) => void errors.push(error) };
}
