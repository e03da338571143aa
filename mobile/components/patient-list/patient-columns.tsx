import { QUESTIONNAIRE_TYPES, QUESTIONNAIRES } from '@seaglass/domain/questionnaire';
import type { PatientRow, PatientSortKey } from '@seaglass/domain/summary';
import { countDaysBetween, formatDate, getLocalDate } from '@seaglass/domain/time';
import type { TableColumn } from '@/components/portal/DataTable';
import { PersonCell } from '@/components/portal/PersonCell';
import { Text } from '@/components/ui/Text';
import type { LocalTime } from '@/hooks/use-local-time';
import { renderAttentionBadges } from './attention-badges';
import { MoodBars } from './MoodBars';
import { ScoreCell } from './ScoreCell';

type PatientColumn = TableColumn<PatientRow> & { key: PatientSortKey };

/** Returns "Today 15:00", "Thu 14:30" within a week, or "19 Jan", in the viewer's time zone. */
function formatNextVisit(startAt: number, viewerTime: LocalTime): string {
  const date = getLocalDate(startAt, viewerTime.timezone);
  const dayCount = countDaysBetween(viewerTime.today, date);
  if (dayCount >= 7) return viewerTime.formatDay(startAt);
  const day = dayCount === 0 ? 'Today' : formatDate(date, 'shortWeekday');
  return `${day} ${viewerTime.formatTime(startAt)}`;
}

export function listPatientColumns(viewerTime: LocalTime, expertId: string): PatientColumn[] {
  const columns: PatientColumn[] = [
    {
      key: 'name',
      header: 'Patient',
      width: 176,
      renderCell: (row) => (
        <PersonCell
          name={row.displayName}
          detail={row.assignedExpertId === expertId ? null : 'You are covering'}
        />
      ),
    },
    {
      key: 'priority',
      header: 'Needs attention',
      width: 200,
      isBesideCardTitle: true,
      renderCell: (row) => renderAttentionBadges(row, viewerTime.now),
    },
    {
      key: 'mood',
      header: 'Mood, 14 days',
      width: 154,
      renderCell: (row) => <MoodBars means={row.recentMoodMeans} />,
    },
    ...QUESTIONNAIRE_TYPES.map((type) => ({
      key: type,
      header: QUESTIONNAIRES[type].name,
      width: 74,
      renderCell: (row: PatientRow) => <ScoreCell row={row} type={type} />,
    })),
    {
      key: 'adherence',
      header: 'Doses taken',
      width: 114,
      renderCell: ({ adherencePercent }) =>
        adherencePercent === null ? <Text tone="muted">–</Text> : `${adherencePercent}%`,
    },
    {
      key: 'nextAppointment',
      header: 'Next visit',
      width: 118,
      renderCell: ({ nextAppointmentAt }) =>
        nextAppointmentAt === null ? (
          <Text tone="muted">None</Text>
        ) : (
          formatNextVisit(nextAppointmentAt, viewerTime)
        ),
    },
  ];
  return columns.map((column) => ({ ...column, isSortable: true }));
}
