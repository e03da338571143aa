import {
  NOTIFICATION_CHANNELS,
  isKindMandatory,
  listNotificationKinds,
} from '@seaglass/domain/notification';
import { Fragment, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useAccount } from '@/hooks/use-account';
import type { NotificationStore } from '@/stores/notification-store';
import { KIND_STYLES } from './notification-kinds';
import { PreferenceSwitch } from './PreferenceSwitch';

export function PreferenceGroups({ store }: { store: NotificationStore }): ReactNode {
  const { role } = useAccount().user;
  return NOTIFICATION_CHANNELS.map((channel) => (
    <Fragment key={channel}>
      <SectionLabel>{`By ${channel}`}</SectionLabel>
      <ListGroup>
        {listNotificationKinds(role, channel).map((kind) => {
          const { label, icon, tone } = KIND_STYLES[kind];
          return isKindMandatory(kind) ? (
            <ListRow
              key={kind}
              title={label}
              icon={icon}
              tone={tone}
              trailing={<Badge label="Always on" icon="lock-closed" />}
            />
          ) : (
            <PreferenceSwitch key={kind} store={store} kind={kind} channel={channel} />
          );
        })}
      </ListGroup>
    </Fragment>
  ));
}
