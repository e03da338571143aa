import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { RowContentProps } from '@/components/ui/RowContent';
import { Sheet } from '@/components/ui/Sheet';

export interface MenuItem<Action> extends RowContentProps {
  action: Action;
  isAvailable: boolean;
}

interface ActionMenuProps<Action> {
  title: string;
  items: MenuItem<Action>[];
  onSelect: (action: Action) => void;
  onClose: () => void;
}

export function ActionMenu<Action extends string>({
  title,
  items,
  onSelect,
  onClose,
}: ActionMenuProps<Action>): ReactNode {
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <ListGroup isPlain>
        {items.map(({ action, isAvailable, ...content }) =>
          isAvailable ? (
            <ListRow key={action} {...content} onPress={() => onSelect(action)} />
          ) : null
        )}
      </ListGroup>
    </Sheet>
  );
}
