import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** Fills the space of the thread with other content, below the fixed disclaimer. */
export function ScrollArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-5 pb-3 pt-1.5">
      {children}
    </ScrollView>
  );
}
