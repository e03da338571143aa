import { ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DataView } from '@/components/data/DataView';
import { useNavigationTheme } from '@/components/ui/use-navigation-theme';
import { AccountContext } from '@/hooks/use-account';
import { useLiveData } from '@/hooks/use-live-data';
import { usePortal } from '@/hooks/use-portal';

/** Only the routes of the user's role exist. */
export function PortalSessionLayout(): ReactNode {
  const { session, account } = usePortal();
  const theme = useNavigationTheme();
  const userResult = useLiveData(account.user);
  const user = userResult.data;

  if (!user) {
    return (
      <View role="main" className="flex-1 justify-center p-8">
        <DataView result={userResult}>{() => null}</DataView>
      </View>
    );
  }
  return (
    <AccountContext value={{ user, session, account }}>
      <ThemeProvider value={theme}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          <Stack.Protected guard={user.role === 'expert'}>
            <Stack.Screen name="expert" />
          </Stack.Protected>
          <Stack.Protected guard={user.role === 'admin'}>
            <Stack.Screen name="admin" />
          </Stack.Protected>
        </Stack>
      </ThemeProvider>
    </AccountContext>
  );
}
