import type { DoseLog } from '@seaglass/domain/medication';

export type DayStatus = 'empty' | 'pending' | 'taken' | 'partial' | 'missed';

export interface DaySummary {
  status: DayStatus;
  takenCount: number;
  /** Such as "1 of 2 doses taken". */
  label: string;
}

export function summarizeDay(doses: DoseLog[]): DaySummary {
  const takenCount = doses.filter(({ status }) => status === 'taken').length;
  if (doses.length === 0) return { status: 'empty', takenCount, label: 'no doses' };

  const label = `${takenCount} of ${doses.length} ${doses.length === 1 ? 'dose' : 'doses'} taken`;
  if (takenCount === doses.length) return { status: 'taken', takenCount, label };
  if (doses.some(({ status }) => status === 'pending'))
    return { status: 'pending', takenCount, label };
  return { status: takenCount > 0 ? 'partial' : 'missed', takenCount, label };
}
