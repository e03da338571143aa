import { type ComponentType, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';

import { IsCoveredContext } from './cover-context';
import type { SheetWindowProps } from './SheetWindow';

interface CoverableWindowProps extends SheetWindowProps {
  Window: ComponentType<SheetWindowProps>;
}

/** A later window stacks above an earlier one, so one that opens under a cover waits for its end. */
export function CoverableWindow({ Window, children, ...props }: CoverableWindowProps): ReactNode {
  const isCovered = useContext(IsCoveredContext);
  const [isPresented, setIsPresented] = useState(!isCovered);
  if (!isCovered && !isPresented) setIsPresented(true);
  if (!isPresented) return null;
  return (
    <Window {...props}>
      <View className="flex-1" collapsable={false} aria-hidden={isCovered}>
        {children}
      </View>
    </Window>
  );
}
