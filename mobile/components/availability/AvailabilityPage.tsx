import { sortByStart } from '@seaglass/domain/appointment';
import { BOOKING_DAY_COUNT, EMPTY_AVAILABILITY, isBlockOpen } from '@seaglass/domain/availability';
import { formatTimezone } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { LiveDataView } from '@/components/portal/LiveDataView';
import { PortalPage } from '@/components/portal/PortalPage';
import { usePortalLayout } from '@/components/portal/use-portal-layout';
import { Banner } from '@/components/ui/Banner';
import { useToast } from '@/components/ui/Toast';
import { useAccount } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { combineResults, useLiveData } from '@/hooks/use-live-data';
import { usePortalStore } from '@/hooks/use-portal';
import { createAppointmentStore } from '@/stores/appointment-store';
import { createAvailabilityStore } from '@/stores/availability-store';

import { getBlockAt } from './calendar-cells';
import { SaveAvailabilityActions } from './SaveAvailabilityActions';
import { TimeOffCard } from './TimeOffCard';
import { WeekCalendar } from './WeekCalendar';

const TWO_COLUMN_MIN_WIDTH = 960;

export function AvailabilityPage(): ReactNode {
  const { timezone } = useAccount().user;
  const showToast = useToast();
  const isWide = usePortalLayout().contentWidth >= TWO_COLUMN_MIN_WIDTH;
  const store = usePortalStore(createAvailabilityStore);
  const result = combineResults({
    saved: useLiveData(store.saved),
    appointments: useLiveData(usePortalStore(createAppointmentStore).active),
  });
  const { draft } = useStore(store.editor);
  const save = useAction(async () => {
    await store.saveDraft();
    showToast({ message: 'Availability saved' });
  });

  const savedAvailability = result.data?.saved ?? EMPTY_AVAILABILITY;
  const availability = draft ?? savedAvailability;
  const bookedBlocks = sortByStart(result.data?.appointments ?? []).map((appointment) => ({
    ...getBlockAt(appointment.startAt, timezone),
    appointment,
  }));
  const closedBookings = bookedBlocks.filter(
    (block) => isBlockOpen(savedAvailability, block) && !isBlockOpen(availability, block)
  );

  return (
    <PortalPage
      title="Availability"
      subtitle={`Times in ${formatTimezone(timezone)}. Patients can book ${BOOKING_DAY_COUNT / 7} weeks ahead.`}
      actions={
        result.data && (
          <SaveAvailabilityActions
            hasChanges={draft !== null}
            closedBookings={closedBookings}
            save={save}
            onDiscard={store.discardDraft}
          />
        )
      }>
      {draft && save.errorMessage && (
        <Banner tone="danger" title="Not saved" message={save.errorMessage} />
      )}
      {result.data?.saved === null && (
        <Banner message="Your patients can't book yet. Open your weekly hours below, then save." />
      )}
      <LiveDataView result={result} skeletonHeights={[640]}>
        {() => (
          <View className={isWide ? 'flex-row items-start gap-4' : 'gap-4'}>
            <View className={isWide ? 'flex-1' : undefined}>
              <WeekCalendar
                {...{ availability, savedAvailability, bookedBlocks }}
                onUpdate={store.updateDraft}
              />
            </View>
            <View className={isWide ? 'w-72' : undefined}>
              <TimeOffCard
                periods={availability.timeOff}
                isUnsaved={availability.timeOff !== savedAvailability.timeOff}
                onChange={(timeOff) => store.updateDraft((current) => ({ ...current, timeOff }))}
              />
            </View>
          </View>
        )}
      </LiveDataView>
    </PortalPage>
  );
}
