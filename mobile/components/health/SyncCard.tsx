import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { RowContent } from '@/components/ui/RowContent';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLocalTime } from '@/hooks/use-local-time';
import { PLATFORM_TEXTS } from './platform-texts';
import { useHealthLink } from './use-health-link';

export function SyncCard(): ReactNode {
  const { health, healthSource, metrics, lastSyncedAt } = useHealthLink();
  const isSyncing = useStore(health.sync.progress, ({ runCount }) => runCount > 0);
  const isOnline = useIsOnline();
  const { formatDateTime } = useLocalTime();
  const hasMetrics = Object.values(metrics).some(Boolean);
  const hasFailed = Object.values(metrics).some((link) => link?.status === 'failed');
  const unsyncedText = hasMetrics ? 'Nothing synced yet' : 'Choose what to share below';
  return (
    <Card>
      <LiveRegion className="flex-row items-center gap-3">
        <RowContent
          icon="fitness-outline"
          tone="info"
          title={PLATFORM_TEXTS[healthSource.platform].name}
          subtitle={
            lastSyncedAt === null ? unsyncedText : `Last synced: ${formatDateTime(lastSyncedAt)}`
          }
        />
      </LiveRegion>
      {hasFailed && (
        <Banner tone="warning" message="The last sync didn't finish. Nothing is lost. Try again." />
      )}
      <Button
        label="Sync now"
        icon="sync"
        isLoading={isSyncing && isOnline}
        isDisabled={!hasMetrics || !isOnline}
        onPress={() => void health.sync.run()}
      />
    </Card>
  );
}
