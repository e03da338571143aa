import type { SectionKey } from '@seaglass/domain/safety-plan';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/tones';

interface SectionCopy {
  title: string;
  question: string;
  hint: string;
  /** Labels the field of one entry. */
  entryLabel: string;
  ideas: string[];
  icon: IconName;
  tone: Tone;
}

export const SECTION_COPY: Record<SectionKey, SectionCopy> = {
  warningSigns: {
    title: 'My warning signs',
    question: 'How do you know a hard time is starting?',
    hint: 'Thoughts, feelings or situations that tell you to open this plan.',
    entryLabel: 'Sign',
    ideas: ["I can't sleep", 'I avoid people', 'I feel trapped', 'I drink more'],
    icon: 'partly-sunny-outline',
    tone: 'warning',
  },
  copingActions: {
    title: "What helps when I'm alone",
    question: "What helps when you're on your own?",
    hint: 'Small things that get you through the next few minutes.',
    entryLabel: 'What helps',
    ideas: ['Go for a walk', 'Take a shower', 'Play music', 'Breathe slowly'],
    icon: 'leaf-outline',
    tone: 'info',
  },
  distractions: {
    title: 'People and places that distract me',
    question: 'Who or what takes your mind off things?',
    hint: "Company or a change of scene. You don't have to say how you feel.",
    entryLabel: 'Person or place',
    ideas: ['A café', 'The library', 'The gym', "A friend's place"],
    icon: 'cafe-outline',
    tone: 'violet',
  },
  supportContacts: {
    title: 'People I can ask for help',
    question: 'Who could you tell that you need help?',
    hint: 'Add a number, and you can call them from your plan with one tap.',
    entryLabel: 'Name',
    ideas: [],
    icon: 'people-outline',
    tone: 'primary',
  },
  professionalContacts: {
    title: 'Professionals I can call',
    question: 'Which professionals could you call?',
    hint: 'Your clinic, your doctor or an out-of-hours service. The crisis line is always in your plan.',
    entryLabel: 'Name',
    ideas: [],
    icon: 'medkit-outline',
    tone: 'info',
  },
  safetyMeasures: {
    title: 'Making my surroundings safer',
    question: 'How can you make your surroundings safer?',
    hint: 'Put time and distance between you and anything that could hurt you.',
    entryLabel: 'What I will do',
    ideas: ['Ask someone to keep my medication', 'Stay with someone', 'Keep no alcohol at home'],
    icon: 'home-outline',
    tone: 'success',
  },
};
