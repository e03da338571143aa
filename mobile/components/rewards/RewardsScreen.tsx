import type { ReactNode } from 'react';

import { DataView } from '@/components/data/DataView';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { usePointsBalance } from '@/hooks/use-points-balance';

import { BalanceCard } from './BalanceCard';
import { PointsHistory } from './PointsHistory';
import { TodayTasks } from './TodayTasks';

export function RewardsScreen(): ReactNode {
  return (
    <PatientScreen title="Rewards">
      <DataView result={usePointsBalance()} skeletonHeights={[156, 280, 140]}>
        {(balance) => (
          <>
            <BalanceCard balance={balance} />
            <SectionLabel>Today, if you feel up to it</SectionLabel>
            <TodayTasks />
            <SectionLabel>History</SectionLabel>
            <PointsHistory />
          </>
        )}
      </DataView>
    </PatientScreen>
  );
}
