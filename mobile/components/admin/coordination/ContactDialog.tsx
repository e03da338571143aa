import type { CoordinationItem } from '@seaglass/domain/admin';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';

interface ContactDialogProps {
  item: CoordinationItem;
  onClose: () => void;
}

export function ContactDialog({
  item: { displayName, email, phone, expert },
  onClose,
}: ContactDialogProps): ReactNode {
  return (
    <Sheet isOpen title="Contact" onClose={onClose}>
      <ListGroup isPlain>
        {expert && (
          <ListRow
            icon="medkit-outline"
            tone="info"
            title={`Email ${expert.displayName}`}
            subtitle={expert.email}
            onPress={() => openURL(`mailto:${expert.email}`)}
          />
        )}
        {phone ? (
          <ListRow
            icon="call-outline"
            title={`Call ${displayName}`}
            subtitle={phone}
            onPress={() => openURL(`tel:${phone.replace(/[^\d+]/g, '')}`)}
          />
        ) : null}
        <ListRow
          icon="mail-outline"
          title={`Email ${displayName}`}
          subtitle={email}
          onPress={() => openURL(`mailto:${email}`)}
        />
      </ListGroup>
    </Sheet>
  );
}
