import type { CoordinationItem } from '@seaglass/domain/admin';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PersonCell } from '@/components/portal/PersonCell';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import type { RemedySelection } from './RemedyDialog';
import type { Remedy } from './sections';

const REMEDY_LABELS = {
  assign: 'Assign',
  cover: 'Assign cover',
  contact: 'Contact',
  issue: 'New code',
};

interface CoordinationRowProps {
  item: CoordinationItem;
  description: string;
  remedies: Remedy[];
  onSelect: (selection: RemedySelection) => void;
}

export function CoordinationRow({
  item,
  description,
  remedies,
  onSelect,
}: CoordinationRowProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center gap-2 py-2.5">
      <View className="shrink grow basis-64">
        <PersonCell name={item.displayName} detail={description} />
      </View>
      {item.isUrgent && <Badge label="Urgent" tone="danger" icon="alert-circle" />}
      {remedies.map((remedy) => {
        const label = remedy === 'assign' && item.expert ? 'Reassign' : REMEDY_LABELS[remedy];
        return (
          <Button
            key={remedy}
            label={label}
            accessibilityLabel={`${label}: ${item.displayName}`}
            variant={remedy === 'contact' ? 'neutral' : 'secondary'}
            isCompact
            onPress={() => onSelect({ remedy, item })}
          />
        );
      })}
    </View>
  );
}
