import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { TablePaging } from './table-types';

interface PagingFooterProps extends TablePaging {
  onPageChange: () => void;
}

export function PagingFooter({
  summary,
  onPrevious,
  onNext,
  onPageChange,
}: PagingFooterProps): ReactNode {
  const controls = [
    { label: 'Previous page', icon: 'chevron-back', changePage: onPrevious },
    { label: 'Next page', icon: 'chevron-forward', changePage: onNext },
  ] as const;
  return (
    <View className="flex-row items-center gap-1 border-t border-border py-1.5 pl-4 pr-2">
      <Text variant="label" tone="muted" aria-live="polite" className="flex-1">
        {summary}
      </Text>
      {controls.map(({ label, icon, changePage }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          isDisabled={changePage === null}
          onPress={() => {
            changePage?.();
            onPageChange();
          }}
        />
      ))}
    </View>
  );
}
