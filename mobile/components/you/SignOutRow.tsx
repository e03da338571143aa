import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/use-action';
import { usePatientStores } from '@/hooks/use-patient';

const THIS_PHONE_COPY = {
  row: { title: 'Sign out', icon: 'log-out-outline' },
  title: 'Sign out of Seaglass?',
  message: "Your reminders will stop. You'll need an emailed code to sign in again.",
  confirmLabel: 'Yes, sign out',
} as const;
const EVERYWHERE_COPY = {
  row: {
    title: 'Sign out everywhere',
    subtitle: 'If a phone is lost or shared',
    icon: 'phone-portrait-outline',
  },
  title: 'Sign out on every phone?',
  message:
    "This phone is signed out now, and any other as soon as it's online. You'll need an emailed code to sign in again.",
  confirmLabel: 'Yes, sign out everywhere',
} as const;

function getUnsentMessage(unsentCount: number): string {
  const subject =
    unsentCount === 1 ? "1 thing you saved hasn't" : `${unsentCount} things you saved haven't`;
  return `${subject} been sent yet. We'll keep what you saved locked on this phone, and send it when you sign in here again.`;
}

export function SignOutRow({ isEverywhere = false }: { isEverywhere?: boolean }): ReactNode {
  const { session, outbox, privacy } = usePatientStores();
  const unsentCount = useStore(outbox.store, (state) => state.items.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(() =>
    isEverywhere ? privacy.signOutEverywhere() : session.signOut('user')
  );
  const copy = isEverywhere ? EVERYWHERE_COPY : THIS_PHONE_COPY;
  return (
    <>
      <ListRow
        {...copy.row}
        tone="neutral"
        onPress={() => {
          signOut.clearError();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={copy.title}
        message={unsentCount > 0 ? getUnsentMessage(unsentCount) : copy.message}
        confirmLabel={copy.confirmLabel}
        isLoading={signOut.isPending}
        error={signOut.errorMessage}
        onConfirm={signOut.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
