import { DAY_MS } from '@seaglass/domain/core';
import { QUESTIONNAIRES, type QuestionnaireType } from '@seaglass/domain/questionnaire';
import { useEffect, useRef, useState } from 'react';
import { useApp } from '@/hooks/use-app';
import { useDraft } from '@/hooks/use-draft';

/** Long enough to see the choice, and for a double tap to end before the next item appears. */
const ADVANCE_DELAY_MS = 280;
/** Older answers describe another two weeks than the response would. */
const MAX_DRAFT_AGE_MS = 7 * DAY_MS;

interface StoredAnswers {
  answers: number[];
  savedAt: number;
}

interface AnswerDraft {
  answers: number[];
  itemIndex: number;
  isLastItem: boolean;
  /** Stores the answer to the current item, and advances unless it is the last. */
  setAnswer: (answer: number) => void;
  showItem: (itemIndex: number) => void;
  discardDraft: () => Promise<void>;
}

export function useAnswerDraft(
  type: QuestionnaireType,
  lastSubmittedAt: number | null
): AnswerDraft {
  const { clock } = useApp().dependencies;
  const { storedDraft, saveDraft, discardDraft } = useDraft<StoredAnswers>(`questionnaire/${type}`);
  // A draft that is not newer than the last response belongs to an earlier week.
  const staleUntil = Math.max(lastSubmittedAt ?? 0, clock.getCurrentTime() - MAX_DRAFT_AGE_MS);
  const isDraftCurrent = storedDraft !== undefined && storedDraft.savedAt > staleUntil;
  const [answers, setAnswers] = useState(isDraftCurrent ? storedDraft.answers : []);
  const lastIndex = QUESTIONNAIRES[type].items.length - 1;
  const [itemIndex, setItemIndex] = useState(Math.min(answers.length, lastIndex));
  const advanceTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(advanceTimer.current), []);

  function showItem(nextIndex: number): void {
    clearTimeout(advanceTimer.current);
    setItemIndex(nextIndex);
  }

  function setAnswer(answer: number): void {
    const nextAnswers = [...answers.slice(0, itemIndex), answer, ...answers.slice(itemIndex + 1)];
    setAnswers(nextAnswers);
    saveDraft({ answers: nextAnswers, savedAt: clock.getCurrentTime() });
    clearTimeout(advanceTimer.current);
    if (itemIndex < lastIndex)
      advanceTimer.current = setTimeout(() => setItemIndex(itemIndex + 1), ADVANCE_DELAY_MS);
  }

  return {
    answers,
    itemIndex,
    isLastItem: itemIndex === lastIndex,
    setAnswer,
    showItem,
    discardDraft,
  };
}
