import type { CoordinationSection } from '@seaglass/domain/admin';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { PortalLink } from '@/components/portal/PortalLink';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useLocalTime } from '@/hooks/use-local-time';
import { CoordinationRow } from './CoordinationRow';
import type { RemedySelection } from './RemedyDialog';
import type { SectionDefinition } from './sections';

const COLLAPSED_ITEM_COUNT = 4;

interface CoordinationCardProps {
  definition: SectionDefinition;
  section: CoordinationSection;
  onSelect: (selection: RemedySelection) => void;
}

export function CoordinationCard({
  definition,
  section,
  onSelect,
}: CoordinationCardProps): ReactNode {
  const { title, advice, tone, icon, remedies, link } = definition;
  const time = useLocalTime();
  const [isExpanded, setIsExpanded] = useState(definition.key === 'overdueFlags');
  const items = isExpanded ? section.items : section.items.slice(0, COLLAPSED_ITEM_COUNT);
  const totalText = section.totalCount.toLocaleString('en-US');
  const countText =
    items.length < section.totalCount ? `${items.length} of ${totalText}` : totalText;

  return (
    <Card
      role="region"
      aria-label={title}
      title={title}
      accessory={<Badge label={countText} tone={tone} icon={icon} isLarge />}>
      <Text variant="label" weight="normal" tone="muted" className="-mt-3">
        {advice}
      </Text>
      <ListGroup isPlain>
        {items.map((item) => (
          <CoordinationRow
            key={item.id}
            item={item}
            description={definition.describeItem(item, time)}
            remedies={remedies}
            onSelect={onSelect}
          />
        ))}
      </ListGroup>
      {section.items.length > COLLAPSED_ITEM_COUNT && (
        <View className="-my-2 flex-row items-center justify-between">
          <TextLink
            label={isExpanded ? 'Show fewer' : 'Show more'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {link && (
            <PortalLink href={link.href} className="min-h-12 justify-center rounded-md">
              <Text variant="label" weight="bold" tone="primary">
                {link.label}
              </Text>
            </PortalLink>
          )}
        </View>
      )}
    </Card>
  );
}
