import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { usePortal } from '@/hooks/use-portal';

export function SignOutButton(): ReactNode {
  const { user } = useAccount();
  const { session, unsavedWork } = usePortal();
  const signOut = useAction(() => session.signOut('user'));
  const [descriptions, setDescriptions] = useState<string[]>([]);

  function requestSignOut(): void {
    setDescriptions([...new Set([...unsavedWork.values()].map((item) => item.description))]);
    if (unsavedWork.size === 0) void signOut.run();
  }

  return (
    <>
      <Touchable
        label={`${user.displayName} Sign out`}
        onPress={requestSignOut}
        className="flex-row items-center gap-3 rounded-input px-2 hover:bg-on-sidebar/5 web:!outline-brand-light">
        <Avatar name={user.displayName} size={38} tone="primary" />
        <View className="flex-1 items-start">
          <Text variant="label" tone="onSidebar" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="caption" weight="semibold" tone="onSidebarMuted">
            {signOut.isPending ? 'Signing out…' : 'Sign out'}
          </Text>
        </View>
      </Touchable>
      <ConfirmDialog
        isOpen={descriptions.length > 0}
        title="Sign out and lose this work?"
        message="Nothing is kept in this browser once you sign out."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        isDestructive
        isLoading={signOut.isPending}
        onConfirm={signOut.run}
        onCancel={() => setDescriptions([])}>
        {descriptions.map((description) => (
          <Banner key={description} tone="warning" message={description} />
        ))}
      </ConfirmDialog>
    </>
  );
}
