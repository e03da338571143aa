import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/use-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useExpertName, usePatient, usePatientStores } from '@/hooks/use-patient';

export function SharingCard({ hasQueuedEdits }: { hasQueuedEdits: boolean }): ReactNode {
  const { isSafetyPlanShared } = usePatient();
  const expertName = useExpertName() ?? 'your expert';
  const isOnline = useIsOnline();
  const setSharing = useAction(usePatientStores().safetyPlan.setSharing);

  const sharedStatus = hasQueuedEdits
    ? "Your latest changes haven't reached them yet."
    : 'They can read your plan, but not change it.';
  const status = isSafetyPlanShared ? sharedStatus : 'Only you can see your plan.';
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={`Share with ${expertName}`}
          subtitle={isOnline ? status : `${status} Connect to change this.`}
          icon={isSafetyPlanShared ? 'eye-outline' : 'lock-closed-outline'}
          value={isSafetyPlanShared}
          onChange={setSharing.run}
          isDisabled={!isOnline || setSharing.isPending}
        />
      </ListGroup>
      {setSharing.errorMessage && <Banner tone="danger" message={setSharing.errorMessage} />}
    </>
  );
}
