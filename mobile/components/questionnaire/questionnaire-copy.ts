import type { QuestionnaireType } from '@seaglass/domain/questionnaire';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/tones';

interface QuestionnaireCopy {
  title: string;
  duration: string;
  icon: IconName;
  tone: Tone;
}

export const QUESTIONNAIRE_COPY: Record<QuestionnaireType, QuestionnaireCopy> = {
  PHQ9: {
    title: 'Mood check-in',
    duration: 'about 2 minutes',
    icon: 'clipboard-outline',
    tone: 'warning',
  },
  GAD7: {
    title: 'Worry check-in',
    duration: 'about 1 minute',
    icon: 'cloudy-outline',
    tone: 'info',
  },
};

/** From the lowest band up. */
const BAND_MESSAGES = [
  'It sounds like the last two weeks have been fairly steady.',
  'It sounds like some days have been harder than others.',
  'It sounds like the last two weeks have weighed on you.',
  'It sounds like things have been really hard. You deserve support with this.',
];

export function getBandMessage(bandIndex: number): string | undefined {
  return BAND_MESSAGES[Math.min(bandIndex, BAND_MESSAGES.length - 1)];
}
