import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/use-action';
import { usePatientStores } from '@/hooks/use-patient';

function getSignOutMessage(unsentCount: number): string {
  if (unsentCount === 0)
    return "Your reminders will stop. You'll need an emailed code to sign in again.";
  const subject =
    unsentCount === 1 ? "1 thing you saved hasn't" : `${unsentCount} things you saved haven't`;
  return `${subject} been sent yet. We'll keep what you saved locked on this phone, and send it when you sign in here again.`;
}

export function SignOutRow(): ReactNode {
  const { session, outbox } = usePatientStores();
  const unsentCount = useStore(outbox.store, (state) => state.items.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(() => session.signOut('user'));
  return (
    <>
      <ListRow
        title="Sign out"
        icon="log-out-outline"
        tone="neutral"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Sign out of Seaglass?"
        message={getSignOutMessage(unsentCount)}
        confirmLabel="Yes, sign out"
        isLoading={signOut.isPending}
        onConfirm={signOut.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
