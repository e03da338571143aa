import { idSchema } from '@seaglass/domain/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PortalPage } from '@/components/portal/PortalPage';
import { Tabs } from '@/components/ui/Tabs';
import { AssignmentHistoryPanel } from './AssignmentHistoryPanel';
import { AssignPatientsPanel } from './AssignPatientsPanel';
import { CoverPanel } from './CoverPanel';

const TAB_OPTIONS = [
  { value: 'patients', label: 'Patients' },
  { value: 'cover', label: 'Absence cover' },
  { value: 'history', label: 'History' },
] as const;

export function AssignmentsPage(): ReactNode {
  const parameters = useLocalSearchParams();
  const tab = TAB_OPTIONS.find(({ value }) => value === parameters.tab)?.value ?? 'patients';
  const expertId = idSchema.safeParse(parameters.expertId).data ?? null;
  return (
    <PortalPage title="Assignments" subtitle="Who looks after whom.">
      <Tabs
        label="Assignments"
        options={TAB_OPTIONS}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
      {tab === 'patients' && <AssignPatientsPanel key={expertId} initialExpertId={expertId} />}
      {tab === 'cover' && <CoverPanel />}
      {tab === 'history' && <AssignmentHistoryPanel />}
    </PortalPage>
  );
}
