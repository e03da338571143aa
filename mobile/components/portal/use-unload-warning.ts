import { useEffect } from 'react';

import { usePortal } from '@/hooks/use-portal';

/** Makes the browser ask before a reload or a closed tab discards unsaved work from any page. */
export function useUnloadWarning(): void {
  const { unsavedWork } = usePortal();
  useEffect(() => {
    function requestConfirmation(event: BeforeUnloadEvent): void {
      if (unsavedWork.size > 0) event.preventDefault();
    }
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  }, [unsavedWork]);
}
