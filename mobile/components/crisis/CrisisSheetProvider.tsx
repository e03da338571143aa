import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SheetAccessoryContext } from '@/components/ui/Sheet';
import { usePatientApp } from '@/hooks/use-patient-app';
import { CrisisButton } from './CrisisButton';
import { CrisisSheet } from './CrisisSheet';

const SHEET_ACCESSORY = <CrisisButton />;

/** Shows the crisis sheet when the crisis store opens it, and gives every other sheet its button. */
export function CrisisSheetProvider({ children }: { children: ReactNode }): ReactNode {
  const trigger = useStore(usePatientApp().crisis.store, (state) => state.trigger);
  return (
    <>
      <SheetAccessoryContext value={SHEET_ACCESSORY}>{children}</SheetAccessoryContext>
      {trigger && <CrisisSheet trigger={trigger} />}
    </>
  );
}
