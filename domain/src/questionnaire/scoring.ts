import type { RiskFlagSource } from '../risk-flag';
import { QUESTIONNAIRES, type QuestionnaireType } from './definitions';

const ITEM_9_INDEX = 8;
const PHQ9_SEVERE_MIN_TOTAL = 20;
const GAD7_SEVERE_MIN_TOTAL = 15;

export interface QuestionnaireScore {
  total: number;
  band: string;
  item9: number | null;
  flagSources: RiskFlagSource[];
}

/** Returns why `answers` is invalid for `type`, or null when it is valid. */
export function findAnswersError(type: QuestionnaireType, answers: number[]): string | null {
  const { name, items } = QUESTIONNAIRES[type];
  if (answers.length !== items.length) {
    return `${name} needs ${items.length} answers, but has ${answers.length}.`;
  }
  const invalidIndex = answers.findIndex((answer) => ![0, 1, 2, 3].includes(answer));
  return invalidIndex === -1
    ? null
    : `The answers go from 0 to 3. Check answer ${invalidIndex + 1}.`;
}

export function scoreQuestionnaire(type: QuestionnaireType, answers: number[]): QuestionnaireScore {
  const answersError = findAnswersError(type, answers);
  if (answersError) throw new RangeError(answersError);

  const total = answers.reduce((sum, answer) => sum + answer, 0);
  const band = QUESTIONNAIRES[type].bands.find(({ maxTotal }) => total <= maxTotal);
  if (!band) throw new RangeError(`No ${type} band contains the total`);
  const item9 = answers[ITEM_9_INDEX] ?? null;

  const flagSources: RiskFlagSource[] = [];
  if (item9 !== null && item9 >= 1) flagSources.push('phq9_item9');
  if (type === 'PHQ9' && total >= PHQ9_SEVERE_MIN_TOTAL) flagSources.push('phq9_severe');
  if (type === 'GAD7' && total >= GAD7_SEVERE_MIN_TOTAL) flagSources.push('gad7_severe');
  return { total, band: band.name, item9, flagSources };
}
