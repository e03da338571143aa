import type { TextInputProps } from 'react-native';

/** Enter adds a line, so that a half-written message is never sent. Ctrl+Enter or Cmd+Enter sends. */
export function getComposerInputProps(onSend: () => void): TextInputProps {
  return {
    numberOfLines: 1,
    onKeyPress(event) {
      const { key, ctrlKey, metaKey } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || !(ctrlKey || metaKey)) return;
      event.preventDefault();
      onSend();
    },
  };
}
