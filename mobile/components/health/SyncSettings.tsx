import { HEALTH_METRICS, HEALTH_METRIC_LABELS } from '@seaglass/domain/health';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { VisibilityNote } from '@/components/ui/VisibilityNote';
import { useExpertName } from '@/hooks/use-patient';
import type { MetricStatus } from '@/stores/health-link-state';
import { METRIC_STYLES } from './metric-styles';
import { PermissionHelpCard } from './PermissionHelpCard';
import { SyncCard } from './SyncCard';
import { useHealthLink } from './use-health-link';

const STATUS_TEXTS: Partial<Record<MetricStatus, string>> = {
  pending: 'Waiting to sync',
  empty: 'No data came through',
  denied: 'Not allowed in Settings',
  failed: "Couldn't sync",
};

export function SyncSettings(): ReactNode {
  const { health, metrics, isBackgroundEnabled, showError } = useHealthLink();
  const expertName = useExpertName() ?? 'Your expert';
  return (
    <>
      <SyncCard />
      <PermissionHelpCard />
      <SectionLabel>What to share</SectionLabel>
      <ListGroup>
        {HEALTH_METRICS.map((metric) => {
          const { icon, tone, description } = METRIC_STYLES[metric];
          const status = metrics[metric]?.status;
          return (
            <SwitchRow
              key={metric}
              title={HEALTH_METRIC_LABELS[metric]}
              subtitle={(status && STATUS_TEXTS[status]) ?? description}
              icon={icon}
              tone={tone}
              value={status !== undefined}
              onChange={(value) => void health.setMetricEnabled(metric, value).catch(showError)}
            />
          );
        })}
      </ListGroup>
      <VisibilityNote
        text={`${expertName} can see these. Turning one off keeps the days already synced.`}
      />
      <SectionLabel>When to sync</SectionLabel>
      <ListGroup>
        <SwitchRow
          title="Sync in the background"
          subtitle={
            isBackgroundEnabled
              ? 'Also a few times a day while Seaglass is closed'
              : 'Off, so Seaglass syncs only when you open it'
          }
          icon="time-outline"
          tone="neutral"
          value={isBackgroundEnabled}
          onChange={(value) => void health.setBackgroundEnabled(value).catch(showError)}
        />
      </ListGroup>
    </>
  );
}
