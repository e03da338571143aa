import { useIsFocused } from '@react-navigation/native';
import { type Message, listUnreadMessages } from '@seaglass/domain/message';
import { useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { IsCoveredContext } from '@/components/ui/cover-context';
import { useAccount } from '@/hooks/use-account';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsOnline } from '@/hooks/use-is-online';

/** Marks the other side's `messages` read while they are on screen, and never in the background. */
export function useReadReceipts(
  messages: readonly Message[],
  markRead: (lastReceivedAt: number) => Promise<unknown>
): void {
  const unreadMessages = listUnreadMessages(messages, useAccount().user.id);
  const lastReceivedAt = Math.max(0, ...unreadMessages.map(({ receivedAt }) => receivedAt));
  const isFocused = useIsFocused();
  const isCovered = useContext(IsCoveredContext);
  const isOnline = useIsOnline();
  // It changes on a return to the foreground and on a timer, which also retries a failed call.
  const now = useCurrentTime();

  useEffect(() => {
    const isVisible = isFocused && !isCovered && AppState.currentState !== 'background';
    if (lastReceivedAt > 0 && isVisible && isOnline)
      markRead(lastReceivedAt).catch(() => undefined);
  }, [lastReceivedAt, isFocused, isCovered, isOnline, now, markRead]);
}
