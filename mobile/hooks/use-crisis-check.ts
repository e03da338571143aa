import { detectCrisisLanguage } from '@seaglass/domain/crisis';

import { usePatientApp } from './use-patient-app';

/** Returns a function that opens the crisis sheet when `text` matches. It needs no network. */
export function useCrisisCheck(): (text: string | null) => void {
  const { crisis } = usePatientApp();
  return (text) => {
    if (text && detectCrisisLanguage(text)) crisis.openSheet({ source: 'language' });
  };
}
