import { formatTimezone, listTimezones } from '@seaglass/domain/time';
import type { SelectOption } from '@/components/ui/SelectOptionList';

/** Lists `currentTimezone` first, and includes it even when it is a legacy name. */
export function listTimezoneOptions(currentTimezone: string): SelectOption<string>[] {
  return [...new Set([currentTimezone, ...listTimezones()])].map((timezone) => ({
    value: timezone,
    label: formatTimezone(timezone),
    description: timezone.split('/').slice(0, -1).join(', ').replace(/_/g, ' '),
  }));
}
