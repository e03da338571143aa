import type { AuditLogEntry } from '@seaglass/domain/audit';
import { groupBy } from '@seaglass/domain/core';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useLiveData } from '@/hooks/use-live-data';
import { useLocalTime } from '@/hooks/use-local-time';
import { usePatientStores } from '@/hooks/use-patient';

const ACTION_BADGES = {
  opened: { label: 'Opened', tone: 'info' },
  changed: { label: 'Changed', tone: 'violet' },
} as const;

function EntriesByDay({ entries }: { entries: AuditLogEntry[] }): ReactNode {
  const { formatDay, formatTime } = useLocalTime();
  return [...groupBy(entries, ({ createdAt }) => formatDay(createdAt))].map(([day, dayEntries]) => (
    <Fragment key={day}>
      <SectionLabel>{day}</SectionLabel>
      <ListGroup>
        {dayEntries.map(({ id, actorName, actorRole, action, createdAt }) => (
          <ListRow
            key={id}
            leading={<Avatar name={actorName} size={44} />}
            title={actorName}
            subtitle={`${actorRole === 'admin' ? 'Clinic admin' : 'Expert'} · ${formatTime(createdAt)}`}
            trailing={<Badge {...ACTION_BADGES[action]} />}
          />
        ))}
      </ListGroup>
    </Fragment>
  ));
}

export function AccessLogScreen(): ReactNode {
  const { auditLog } = usePatientStores().privacy;
  const result = useLiveData(auditLog);
  return (
    <PatientScreen title="Who opened my record" offlineMessage={null}>
      <DataView result={result} skeletonHeights={[44, 150, 220]}>
        {({ items, hasMore }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="safety"
              title="Nothing here yet"
              message="When clinic staff open or change your record, you'll see it here."
              action={{
                label: 'Who can see what',
                onPress: () => router.navigate('/settings/consent'),
              }}
            />
          ) : (
            <>
              <Text tone="muted">
                Each time staff opened or changed your record. Seaglass never shows them your Vent
                Zone or companion chat.
              </Text>
              <EntriesByDay entries={items} />
              {hasMore && (
                <Button label="Show earlier" variant="text" onPress={auditLog.loadMore} />
              )}
            </>
          )
        }
      </DataView>
    </PatientScreen>
  );
}
