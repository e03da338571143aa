import type { KeyboardEvent } from 'react';

/** React Native Web activates only buttons with Space; ARIA requires it for toggles and tabs too. */
export function getSpaceKeyProps(onActivate: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      onActivate();
    },
  };
}
