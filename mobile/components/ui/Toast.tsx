import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LabeledAction } from './Banner';
import { Icon } from './Icon';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a sticky footer. */
const BOTTOM_OFFSET = 92;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: LabeledAction;
}

type ShowToast = (toast: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Returns `showToast`. A new toast replaces the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(
      // A newer toast may be set but not rendered yet when this timer fires.
      () => setToast((current) => (current === toast ? null : current)),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <LiveRegion
        className="absolute inset-x-5 items-center"
        style={[styles.passThrough, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
        {toast && <ToastCard {...toast} onDismiss={() => setToast(null)} />}
      </LiveRegion>
    </ToastContext>
  );
}

function ToastCard({
  message,
  isError,
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactNode {
  return (
    <View
      className="max-w-full flex-row items-center gap-2.5 rounded-button bg-text px-4"
      style={!action && styles.untouchable}>
      <Icon name={isError ? 'alert-circle' : 'checkmark-circle'} size={20} tone="background" />
      <Text variant="label" weight="bold" tone="background" className="shrink py-3.5">
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
          className="items-center justify-center pl-2">
          <Text variant="label" weight="extrabold" tone="primaryTint" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
});
