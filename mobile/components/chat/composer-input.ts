import type { TextInputProps } from 'react-native';

/** A phone's Return key adds a line. */
export function getComposerInputProps(_onSend: () => void): TextInputProps {
  return { submitBehavior: 'newline' };
}
