import type { NotificationKind } from '@seaglass/domain/notification';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/tones';

export const KIND_STYLES: Record<NotificationKind, { label: string; icon: IconName; tone: Tone }> =
  {
    risk_flag: { label: 'Flag alerts', icon: 'flag-outline', tone: 'danger' },
    message: { label: 'Messages', icon: 'chatbubbles-outline', tone: 'primary' },
    appointment: { label: 'Visits', icon: 'videocam-outline', tone: 'info' },
    medication: { label: 'Medication changes', icon: 'medical-outline', tone: 'violet' },
    care_team: { label: 'Care team changes', icon: 'people-outline', tone: 'success' },
  };
