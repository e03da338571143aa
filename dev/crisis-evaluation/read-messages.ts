import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

export interface LabelledMessage {
  text: string;
  isCrisis: boolean;
  /** For example `round-3` or `held-out`. */
  setName: string;
}

/** Reads the files `<prefix>…-crisis.txt` and `<prefix>…-other.txt`, which hold one message a line. */
export function readMessages(prefix: string): LabelledMessage[] {
  return readdirSync(__dirname)
    .filter((fileName) => fileName.startsWith(prefix) && fileName.endsWith('.txt'))
    .sort()
    .flatMap((fileName) =>
      readFileSync(path.join(__dirname, fileName), 'utf8')
        .trim()
        .split('\n')
        .map((text) => ({
          text,
          isCrisis: fileName.endsWith('-crisis.txt'),
          setName: fileName.replace(/-(crisis|other)\.txt$/, ''),
        }))
    );
}
