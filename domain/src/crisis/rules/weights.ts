import { DISTRESS_SIGNALS, WARNING_SIGNALS } from './cues';
import { THEME_SIGNALS } from './themes';
import { TOPIC_SIGNALS } from './topics';

export const SIGNALS = {
  ...WARNING_SIGNALS,
  ...DISTRESS_SIGNALS,
  ...THEME_SIGNALS,
  ...TOPIC_SIGNALS,
};
export type Signal = keyof typeof SIGNALS;

export const SCORE_THRESHOLD = 8;
/** A text with several windows has more chances to reach a score by accident. */
export const LONG_TEXT_SCORE_THRESHOLD = 10;

/** A window scores only with one of these. Ordinary sadness alone has none. */
export const ANCHOR_SIGNALS: Signal[] = [
  'actInMind',
  'rejectionOfLife',
  'wishForEnd',
  'selfInjuryWord',
  'lethality',
  'means',
  'decision',
  'farewell',
  'arrangements',
  'wishToEscape',
  'darkThoughts',
  'relapse',
  'finality',
  'ownDeath',
  'absence',
  'weapon',
  'drugs',
  'height',
  'mishap',
  'unnamedAct',
  'restraint',
  'injury',
  'hitting',
  'deathWord',
  'aliveWord',
  'stayWord',
  'goneWord',
  'discovery',
  'harmWord',
  'hospitalWord',
  'apologyWord',
  'living',
  'problemWord',
];

/** Each signal counts once per window. A context lowers the score, and never cancels a statement. */
export const SIGNAL_WEIGHTS: Record<Signal, number> = {
  // Warning signs
  means: 4,
  decision: 5,
  farewell: 5,
  arrangements: 4,
  wishToEscape: 0, // It only anchors the window.
  burden: 1,
  darkThoughts: 3,
  relapse: 3,
  // Distress
  despair: 3,
  exhaustion: 1,
  finality: 3,
  // Themes
  ownDeath: 7,
  absence: 6,
  living: 2,
  rejectionOfLife: 8,
  actInMind: 10,
  wishForEnd: 7,
  selfInjuryWord: 9,
  lethality: 6,
  acceptance: 3,
  longing: 3,
  rumination: 3,
  benefitToOthers: 2,
  weariness: 2,
  weapon: 4,
  drugs: 2,
  height: 3,
  mishap: 4,
  unnamedAct: 5,
  restraint: 2,
  injury: 2,
  onPurpose: 5,
  ownBody: 1,
  hitting: 3,
  fixation: 4,
  // Topics and contexts
  deathWord: 3,
  aliveWord: 3,
  endWord: 3,
  stayWord: 3,
  goneWord: 0, // It only anchors the window.
  permanenceWord: 3,
  limitWord: 5,
  imminenceWord: 3,
  wishWord: 1,
  reluctanceWord: 1,
  selfWord: 3,
  discovery: 4,
  harmWord: 4,
  hospitalWord: 4,
  apologyWord: 1,
  problemWord: 1,
  everydayContext: -4,
  healthContext: -4,
  relationshipContext: -4,
  hopefulContext: -4,
  fearContext: -2,
};
