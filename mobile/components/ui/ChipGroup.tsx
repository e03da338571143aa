import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ChipGroupProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function ChipGroup({ label, role = 'group', children }: ChipGroupProps): ReactNode {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2 gap-y-0.5">
      {children}
    </View>
  );
}
