import type { RowContentProps } from '@/components/ui/RowContent';

// A change of meaning in any text below needs a new HEALTH_CONSENT_VERSION.

export const HEALTH_CONSENT_POINTS: RowContentProps[] = [
  {
    icon: 'options-outline',
    tone: 'primary',
    title: 'You choose what to share',
    subtitle: 'Steps, sleep, heart rate, active energy or exercise, as one number a day.',
  },
  {
    icon: 'eye-outline',
    tone: 'info',
    title: 'You and your expert see it',
    subtitle: 'It is never sold or used for ads.',
  },
  {
    icon: 'hand-left-outline',
    tone: 'violet',
    title: 'Stop at any time',
    subtitle: 'It is then hidden from your expert, and you can delete it.',
  },
];

export function listHealthNoticeSections(clinicName: string): { heading: string; text: string }[] {
  return [
    {
      heading: 'What Seaglass reads',
      text: 'Only what you turn on: steps, sleep, heart rate, active energy and exercise, from up to four weeks back. It never adds to or changes the health data on your phone. Link only a phone whose health data is your own.',
    },
    {
      heading: 'What is kept, and why',
      text: `One total or average a day for each, so that you can see it beside your mood. ${clinicName} is responsible for it. It is stored encrypted on Google’s Firebase service, and is not sold or used for advertising or research.`,
    },
    {
      heading: 'Who sees it',
      text: 'You, your expert, and an expert who covers for yours. Clinic administrators and the companion never see it. Nobody monitors it, and it raises no alerts.',
    },
    {
      heading: 'When it is read',
      text: 'When you open Seaglass or tap Sync now. It is read while Seaglass is closed only if you turn on background sync.',
    },
    {
      heading: 'Stopping and deleting',
      text: `The health link is optional and does not affect your care. When you stop sharing, syncing ends and your expert no longer sees the data. It is kept until you delete it or your account, and if you agree again your expert sees what was kept. For any question, contact ${clinicName}.`,
    },
  ];
}
