import { isAssignableExpert } from '@seaglass/domain/absence';
import type { StaffRow } from '@seaglass/domain/admin';
import { formatDate } from '@seaglass/domain/time';
import { formatCount } from '@/components/data/format-count';
import type { SelectOption } from '@/components/ui/SelectOptionList';
import { useStaff } from '@/hooks/use-admin';

export function formatAbsenceDates({
  startDate,
  endDate,
}: NonNullable<StaffRow['absence']>): string {
  return `${formatDate(startDate, 'short')} to ${formatDate(endDate, 'short')}`;
}

export function createExpertOption({
  id,
  displayName,
  patientCount,
  status,
  absence,
}: StaffRow): SelectOption<string> {
  const facts = [
    formatCount(patientCount, 'patient'),
    status === 'invited' && 'has not signed in yet',
    absence && `away ${formatAbsenceDates(absence)}`,
  ];
  return { value: id, label: displayName, description: facts.filter(Boolean).join(' · ') };
}

/** The experts who can take patients. */
export function useExpertOptions(): SelectOption<string>[] {
  return (useStaff().data ?? []).filter(isAssignableExpert).map(createExpertOption);
}
