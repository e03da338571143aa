import { listDoses } from '@seaglass/domain/medication';
import { addDays, formatDate, listDates } from '@seaglass/domain/time';
import { type ReactNode, useState } from 'react';

import { Banner } from '@/components/ui/Banner';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { DoseData } from '@/hooks/use-doses';
import { useLocalTime } from '@/hooks/use-local-time';
import { DOSE_DAY_COUNTS } from '@/stores/medication-store';

import { getMedicationTone } from './medication-text';
import { MedicationCard } from './MedicationCard';
import { WeekStrip } from './WeekStrip';

export function MedicationWeek({ medications, doseLogs, firstLoadedDate }: DoseData): ReactNode {
  const localTime = useLocalTime();
  const { now, today, timezone } = localTime;
  // Null follows the current date across midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const selectedDate = chosenDate ?? today;
  const isToday = selectedDate === today;

  const dates = listDates(addDays(today, 1 - DOSE_DAY_COUNTS.week), today);
  const loadedDates = dates.filter((localDate) => localDate >= firstLoadedDate);
  const doses = listDoses({ medications, doseLogs, timezone, now }, loadedDates);
  const selectedDoses = doses.filter((dose) => dose.localDate === selectedDate);
  const emptyMessage =
    selectedDate < firstLoadedDate
      ? "This day hasn't loaded yet."
      : 'No doses were planned for this day.';

  return (
    <>
      <WeekStrip
        dates={dates}
        doses={doses}
        selectedDate={selectedDate}
        onSelect={(localDate) => setChosenDate(localDate === today ? null : localDate)}
      />
      {!isToday && <SectionLabel>{formatDate(selectedDate, 'long')}</SectionLabel>}
      {!isToday && selectedDoses.length === 0 && <Banner tone="neutral" message={emptyMessage} />}
      {medications.map((medication, index) => {
        const medicationDoses = selectedDoses.filter((dose) => dose.medicationId === medication.id);
        if (!isToday && medicationDoses.length === 0) return null;
        return (
          <MedicationCard
            key={medication.id}
            medication={medication}
            doses={medicationDoses}
            isToday={isToday}
            tone={getMedicationTone(index)}
            localTime={localTime}
          />
        );
      })}
    </>
  );
}
