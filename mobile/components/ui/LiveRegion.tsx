import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * TalkBack and browsers speak changes to its content. React Native would flatten a plain View away,
 * and ignores `aria-live` on a Text. VoiceOver needs `useAnnouncement`.
 */
export function LiveRegion(props: ViewProps): ReactNode {
  return <View aria-live="polite" collapsable={false} {...props} />;
}
