import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

export interface ClockOffset {
  read(): number;
  write(offsetMs: number): void;
}

/** The offset lives in a file, because the functions' clock is synchronous. */
export function openClockOffset(clockFile: string): ClockOffset {
  function write(offsetMs: number): void {
    // A rename is atomic, so a function never reads a half-written number.
    writeFileSync(`${clockFile}.next`, String(offsetMs));
    renameSync(`${clockFile}.next`, clockFile);
  }

  if (!existsSync(clockFile)) write(0);
  return { read: () => Number(readFileSync(clockFile, 'utf8')), write };
}
