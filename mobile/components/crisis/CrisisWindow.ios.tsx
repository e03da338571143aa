import type { ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';
import type { SheetWindowProps } from '@/components/ui/SheetWindow';

/** iOS refuses to present a Modal while a sibling is open. A window overlay covers any modal. */
export function CrisisWindow({ children }: SheetWindowProps): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
  );
}
