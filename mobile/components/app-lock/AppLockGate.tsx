import { type ReactNode, useEffect } from 'react';
import { AppState, BackHandler, View } from 'react-native';
import { useStore } from 'zustand';

import { CrisisWindow } from '@/components/crisis/CrisisWindow';
import { IsCoveredContext } from '@/components/ui/cover-context';
import { Logo } from '@/components/ui/Logo';
import type { AppLockStore } from '@/stores/app-lock-store';

import { LockScreen } from './LockScreen';

interface AppLockGateProps {
  appLock: AppLockStore;
  children: ReactNode;
}

/** Covers `children` without unmounting them, so that a call and typed text survive the lock. */
export function AppLockGate({ appLock, children }: AppLockGateProps): ReactNode {
  const { isLocked, isInForeground } = useStore(appLock.store);
  const isCovered = isLocked || !isInForeground;

  useEffect(() => {
    appLock.handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', appLock.handleAppState);
    return () => {
      subscription.remove();
      // The time that the error screen replaces this component counts towards the timeout.
      appLock.handleAppState('background');
    };
  }, [appLock]);

  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={isCovered}>
        <IsCoveredContext value={isCovered}>{children}</IsCoveredContext>
      </View>
      {/* The crisis sheet's window is the one that opens above every other sheet. */}
      {isCovered && (
        <CrisisWindow label="Seaglass" onClose={BackHandler.exitApp}>
          {isLocked ? (
            <LockScreen onUnlock={() => void appLock.unlock()} />
          ) : (
            <View className="flex-1 items-center justify-center bg-background">
              <Logo size={112} />
            </View>
          )}
        </CrisisWindow>
      )}
    </>
  );
}
