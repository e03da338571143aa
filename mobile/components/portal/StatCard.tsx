import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/tones';
import { PortalLink } from './PortalLink';
import { usePortalLayout } from './use-portal-layout';

const FOUR_COLUMN_MIN_WIDTH = 860;

interface StatCardProps {
  label: string;
  /** Null while unknown, so that a count that has not loaded never reads as 0. */
  value: number | null;
  icon: IconName;
  tone: Tone;
  href?: string;
}

export function StatCard({ label, value, icon, tone, href }: StatCardProps): ReactNode {
  const { isNarrow, contentWidth } = usePortalLayout();
  const card = (
    <Card
      isPadded={false}
      className={`grow flex-row items-center ${isNarrow ? 'gap-2.5 p-3' : 'gap-3 p-4'}`}>
      <IconTile icon={icon} tone={tone} size={isNarrow ? 36 : 52} />
      <View className="flex-1">
        <Text variant="title">{value ?? '–'}</Text>
        <Text variant={isNarrow ? 'caption' : 'label'} weight="semibold" tone="muted">
          {label}
        </Text>
      </View>
    </Card>
  );
  return (
    <View
      className="grow"
      style={{ flexBasis: contentWidth < FOUR_COLUMN_MIN_WIDTH ? '40%' : '20%' }}>
      {href ? (
        <PortalLink href={href} className="grow rounded-card">
          {card}
        </PortalLink>
      ) : (
        card
      )}
    </View>
  );
}

export function StatCardRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2 sm:gap-4">{children}</View>;
}
