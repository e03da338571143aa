import {
  COORDINATION_WINDOW_DAY_COUNT,
  type CareCoordination,
  type CoordinationItem,
  NO_EXPERT_FILTER,
} from '@seaglass/domain/admin';
import { formatElapsedTime } from '@seaglass/domain/time';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/tones';
import type { LocalTime } from '@/hooks/use-local-time';

export type Remedy = 'assign' | 'cover' | 'contact' | 'issue';

export interface SectionDefinition {
  key: keyof CareCoordination;
  title: string;
  advice: string;
  icon: IconName;
  tone: Tone;
  remedies: Remedy[];
  /** The page that lists every item of the section. */
  link?: { label: string; href: string };
  describeItem(item: CoordinationItem, time: LocalTime): string;
}

function getExpertName({ expert }: CoordinationItem): string {
  return expert?.displayName ?? 'No expert';
}

function describeAppointment(item: CoordinationItem, time: LocalTime): string {
  return `${time.formatDateTime(item.timestamp)} · ${getExpertName(item)}`;
}

/** In order of urgency. */
export const SECTIONS: SectionDefinition[] = [
  {
    key: 'overdueFlags',
    title: 'Overdue flags',
    advice: 'No expert has acknowledged these. Reach the expert, or assign another.',
    icon: 'alert-circle-outline',
    tone: 'danger',
    remedies: ['contact', 'assign'],
    describeItem: (item, { now }) =>
      `Raised ${formatElapsedTime(item.timestamp, now)} · ${getExpertName(item)}`,
  },
  {
    key: 'uncoveredAbsences',
    title: 'Absences with no cover',
    advice: 'Nobody answers these experts’ flags and messages while they are away.',
    icon: 'airplane-outline',
    tone: 'warning',
    remedies: ['cover'],
    describeItem: ({ timestamp, isUrgent }, time) =>
      isUrgent ? 'Away now' : `First day away: ${time.formatDay(timestamp)}`,
  },
  {
    key: 'unassignedPatients',
    title: 'Patients with no expert',
    advice: 'They can’t book a visit or send a message until they have one.',
    icon: 'person-add-outline',
    tone: 'warning',
    remedies: ['assign'],
    link: { label: 'Assign several', href: `/admin/assignments?expertId=${NO_EXPERT_FILTER}` },
    describeItem: (item) => item.email,
  },
  {
    key: 'unansweredRequests',
    title: 'Unanswered requests',
    advice: 'A request that the expert has not answered by its start is cancelled.',
    icon: 'hourglass-outline',
    tone: 'info',
    remedies: ['contact', 'assign'],
    describeItem: describeAppointment,
  },
  {
    key: 'noShows',
    title: 'No-shows',
    advice: `Visits of the last ${COORDINATION_WINDOW_DAY_COUNT} days that did not take place. Help to arrange another.`,
    icon: 'videocam-off-outline',
    tone: 'violet',
    remedies: ['contact'],
    describeItem: describeAppointment,
  },
  {
    key: 'failedDeliveries',
    title: 'Failed deliveries',
    advice: `A push or email did not arrive in the last ${COORDINATION_WINDOW_DAY_COUNT} days. Ask them to open Seaglass and check their address.`,
    icon: 'mail-unread-outline',
    tone: 'warning',
    remedies: ['contact'],
    describeItem: (item, time) => time.formatDateTime(item.timestamp),
  },
  {
    key: 'unusedInvitations',
    title: 'Unused invitations',
    advice: 'They have not signed in yet. The codes that expire first are at the top.',
    icon: 'key-outline',
    tone: 'primary',
    remedies: ['contact', 'issue'],
    link: { label: 'See invited patients', href: '/admin/patients?status=invited' },
    describeItem: ({ timestamp, role }, time) =>
      `${role === 'patient' ? 'Patient' : 'Staff'} · ${timestamp <= time.now ? 'Expired' : 'Expires'}: ${time.formatDay(timestamp)}`,
  },
];
