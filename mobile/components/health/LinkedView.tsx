import type { ReactNode } from 'react';
import { DataView } from '@/components/data/DataView';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useLiveData } from '@/hooks/use-live-data';
import { HealthNoticeRow } from './HealthNoticeRow';
import { SyncSettings } from './SyncSettings';
import { useHealthLink } from './use-health-link';

export function LinkedView({ onWithdraw }: { onWithdraw: () => void }): ReactNode {
  const { health, healthSource, showError } = useHealthLink();
  const result = useLiveData(health.availability);
  const views = {
    available: <SyncSettings />,
    notInstalled: (
      <EmptyState
        illustration="health"
        title="Health Connect is needed"
        message="It's Google's free app for sharing health data between apps. Install or update it, then come back."
        action={{
          label: 'Get Health Connect',
          onPress: () => void healthSource.openSettings().catch(showError),
        }}
      />
    ),
    unsupported: (
      <EmptyState
        illustration="health"
        title="This device can't share health data"
        message="Everything else in Seaglass works without it."
      />
    ),
  };
  return (
    <>
      <DataView result={result} skeletonHeights={[140, 360]}>
        {(availability) => views[availability]}
      </DataView>
      <SectionLabel>Your consent</SectionLabel>
      <ListGroup>
        <HealthNoticeRow />
        <ListRow
          title="Stop sharing health data"
          icon="close-circle-outline"
          isDestructive
          onPress={onWithdraw}
        />
      </ListGroup>
    </>
  );
}
