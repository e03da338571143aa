import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TableSort } from './table-types';

interface SortButtonProps {
  header: string;
  /** Undefined while another column sorts the table. */
  direction?: TableSort['direction'];
  onPress: () => void;
}

export function HeaderText({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" tone="muted" className="shrink text-left uppercase tracking-[0.6px]">
      {children}
    </Text>
  );
}

export function SortButton({ header, direction, onPress }: SortButtonProps): ReactNode {
  return (
    <Touchable
      label={`Sort by ${header}`}
      hasInsetFocusRing
      onPress={onPress}
      className="flex-row items-center gap-1 rounded-md hover:opacity-70">
      <HeaderText>{header}</HeaderText>
      {direction && (
        <Icon
          name={direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
          size={13}
          tone="primary"
        />
      )}
    </Touchable>
  );
}
