import { createContext } from 'react';

/** True while the app lock or the app switcher's overlay hides the screens. */
export const IsCoveredContext = createContext(false);
