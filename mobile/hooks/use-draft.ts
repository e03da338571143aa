import { useCallback, useState } from 'react';

import { useToast } from '@/components/ui/Toast';

import { usePatientStores } from './use-patient';

export interface Draft<Value> {
  /** The draft that was stored when the component mounted. */
  storedDraft: Value | undefined;
  saveDraft(value: Value): void;
  discardDraft(): Promise<void>;
}

/** Keeps unsaved input encrypted on the phone, across restarts and sign-outs. */
export function useDraft<Value>(key: string): Draft<Value> {
  const { drafts } = usePatientStores();
  const showToast = useToast();
  const [storedDraft] = useState(() => drafts.getValue<Value>(key));

  const saveDraft = useCallback(
    (value: Value): void => {
      drafts.setValue(key, value).catch(() => {
        showToast({
          message: "We couldn't keep a draft. Is your phone's storage full?",
          isError: true,
        });
      });
    },
    [drafts, key, showToast]
  );
  const discardDraft = useCallback(() => drafts.removeValue(key), [drafts, key]);

  return { storedDraft, saveDraft, discardDraft };
}
