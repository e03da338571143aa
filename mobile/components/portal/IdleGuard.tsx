import { SECOND_MS } from '@seaglass/domain/core';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/use-current-time';
import { usePortal, usePortalStore } from '@/hooks/use-portal';
import { createIdleStore } from '@/stores/idle-store';

const ACTIVITY_EVENTS = ['pointerdown', 'pointermove', 'keydown', 'wheel', 'input'];

interface IdleWarningProps {
  signOutAt: number;
  onExtend: () => void;
}

function IdleWarning({ signOutAt, onExtend }: IdleWarningProps): ReactNode {
  const { unsavedWork } = usePortal();
  const secondCount = Math.max(0, Math.ceil((signOutAt - useCurrentTime(SECOND_MS)) / SECOND_MS));
  return (
    <Sheet
      isOpen
      title="Are you still there?"
      onClose={onExtend}
      footer={<Button label="Stay signed in" onPress={onExtend} />}>
      <Text tone="muted">
        {`To keep patient records private, you will be signed out in ${secondCount} s. Alerts will still reach you.`}
      </Text>
      {unsavedWork.size > 0 && (
        <Banner tone="warning" message="You have unsaved work, which would be lost." />
      )}
    </Sheet>
  );
}

export function IdleGuard({ children }: { children: ReactNode }): ReactNode {
  const { store, checkTimeout, recordActivity, extendSession } = usePortalStore(createIdleStore);
  const isVerified = useStore(store, (state) => state.isVerified);
  const signOutAt = useStore(store, (state) => state.signOutAt);

  useEffect(() => {
    const listeners = new AbortController();
    const options = { capture: true, passive: true, signal: listeners.signal };
    for (const type of ACTIVITY_EVENTS) window.addEventListener(type, recordActivity, options);
    document.addEventListener('visibilitychange', checkTimeout, options);
    const timer = setInterval(checkTimeout, SECOND_MS);
    void checkTimeout();
    return () => {
      listeners.abort();
      clearInterval(timer);
    };
  }, [checkTimeout, recordActivity]);

  if (!isVerified) return null;
  return (
    <>
      {children}
      {signOutAt !== null && <IdleWarning signOutAt={signOutAt} onExtend={extendSession} />}
    </>
  );
}
