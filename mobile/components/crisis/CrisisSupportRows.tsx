import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MessageExpertRow } from '@/components/message/MessageExpertRow';
import { ListGroup } from '@/components/ui/ListGroup';

/** Links into the signed-in routes, so it is shown only after onboarding. */
export function CrisisSupportRows(): ReactNode {
  return (
    <View className="-my-3">
      <ListGroup isPlain>
        <MessageExpertRow />
      </ListGroup>
    </View>
  );
}
