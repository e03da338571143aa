import type { CareCoordination } from '@seaglass/domain/admin';
import { MINUTE_MS } from '@seaglass/domain/core';
import { type ReactNode, useEffect, useState } from 'react';
import { DataView } from '@/components/data/DataView';
import { PushOffNotice } from '@/components/notification/PushOffNotice';
import { PortalPage } from '@/components/portal/PortalPage';
import { StatCard, StatCardRow } from '@/components/portal/StatCard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAdmin, useAdminData } from '@/hooks/use-admin';
import { CoordinationCard } from './CoordinationCard';
import { RemedyDialog, type RemedySelection } from './RemedyDialog';
import { SECTIONS } from './sections';

const COUNTED_KEYS: (keyof CareCoordination)[] = [
  'overdueFlags',
  'unassignedPatients',
  'unansweredRequests',
  'unusedInvitations',
];

export function CoordinationPage(): ReactNode {
  const result = useAdminData(useAdmin().getCareCoordination, {});
  const { data, error, refresh } = result;
  const [selection, setSelection] = useState<RemedySelection | null>(null);

  // Admins cannot listen to flags or deliveries, so the page polls.
  useEffect(() => {
    const timer = setInterval(refresh, MINUTE_MS);
    return () => clearInterval(timer);
  }, [refresh]);

  function renderSections(coordination: CareCoordination): ReactNode {
    const openSections = SECTIONS.filter(({ key }) => coordination[key].totalCount > 0);
    if (openSections.length === 0) {
      return (
        <Card>
          <EmptyState
            illustration="done"
            title="Nothing needs you right now"
            message="Every patient has an expert, and nothing is overdue."
          />
        </Card>
      );
    }
    return openSections.map((definition) => (
      <CoordinationCard
        key={definition.key}
        definition={definition}
        section={coordination[definition.key]}
        onSelect={setSelection}
      />
    ));
  }

  return (
    <PortalPage
      title="Care coordination"
      subtitle="What needs a hand, with the most urgent at the top."
      actions={
        <Button label="Refresh" icon="refresh" variant="secondary" isCompact onPress={refresh} />
      }>
      {data && error && (
        <Banner
          tone="warning"
          message="This page could not be updated, so it may be out of date."
        />
      )}
      <PushOffNotice />
      <StatCardRow>
        {SECTIONS.filter(({ key }) => COUNTED_KEYS.includes(key)).map(
          ({ key, title, icon, tone, link }) => (
            <StatCard
              key={key}
              label={title}
              value={data?.[key].totalCount ?? null}
              icon={icon}
              tone={tone}
              href={link?.href}
            />
          )
        )}
      </StatCardRow>
      <DataView result={result} skeletonHeights={[200, 200]}>
        {renderSections}
      </DataView>
      {selection && <RemedyDialog {...selection} onClose={() => setSelection(null)} />}
    </PortalPage>
  );
}
