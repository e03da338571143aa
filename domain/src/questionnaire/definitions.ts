export const QUESTIONNAIRE_TYPES = ['PHQ9', 'GAD7'] as const;
export type QuestionnaireType = (typeof QUESTIONNAIRE_TYPES)[number];

export interface ScoreBand {
  name: string;
  minTotal: number;
  maxTotal: number;
}

export interface QuestionnaireDefinition {
  name: string;
  items: readonly string[];
  bands: readonly ScoreBand[];
  /** The smallest difference between two totals that exceeds measurement error. */
  reliableChange: number;
}

export const QUESTIONNAIRE_STEM =
  'Over the last 2 weeks, how often have you been bothered by any of the following problems?';

export const QUESTIONNAIRE_CREDIT =
  'Developed by Drs. Robert L. Spitzer, Janet B.W. Williams, Kurt Kroenke and colleagues.';

/** An answer is an index into this list. */
export const ANSWER_LABELS = [
  'Not at all',
  'Several days',
  'More than half the days',
  'Nearly every day',
] as const;

/** The item texts are the published wording and must not be edited. */
export const QUESTIONNAIRES: Record<QuestionnaireType, QuestionnaireDefinition> = {
  PHQ9: {
    name: 'PHQ-9',
    items: [
      'Little interest or pleasure in doing things',
      'Feeling down, depressed, or hopeless',
      'Trouble falling or staying asleep, or sleeping too much',
      'Feeling tired or having little energy',
      'Poor appetite or overeating',
      'Feeling bad about yourself — or that you are a failure or have let yourself or your family down',
      'Trouble concentrating on things, such as reading the newspaper or watching television',
      'Moving or speaking so slowly that other people could have noticed? Or the opposite — being so fidgety or restless that you have been moving around a lot more than usual',
      'Thoughts that you would be better off dead or of hurting yourself in some way',
    ],
    bands: [
      { name: 'Minimal', minTotal: 0, maxTotal: 4 },
      { name: 'Mild', minTotal: 5, maxTotal: 9 },
      { name: 'Moderate', minTotal: 10, maxTotal: 14 },
      { name: 'Moderately severe', minTotal: 15, maxTotal: 19 },
      { name: 'Severe', minTotal: 20, maxTotal: 27 },
    ],
    reliableChange: 6,
  },
  GAD7: {
    name: 'GAD-7',
    items: [
      'Feeling nervous, anxious, or on edge',
      'Not being able to stop or control worrying',
      'Worrying too much about different things',
      'Trouble relaxing',
      'Being so restless that it is hard to sit still',
      'Becoming easily annoyed or irritable',
      'Feeling afraid as if something awful might happen',
    ],
    bands: [
      { name: 'Minimal', minTotal: 0, maxTotal: 4 },
      { name: 'Mild', minTotal: 5, maxTotal: 9 },
      { name: 'Moderate', minTotal: 10, maxTotal: 14 },
      { name: 'Severe', minTotal: 15, maxTotal: 21 },
    ],
    reliableChange: 4,
  },
};
