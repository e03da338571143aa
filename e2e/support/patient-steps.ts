import { expect, type Page } from '@playwright/test';
import { ANSWER_LABELS } from '@seaglass/domain/questionnaire';

import tokens from '../../mobile/constants/tokens.json';

/** Doubles every text size. Stricter than a phone, where headers and badges scale less. */
export async function doubleTextSize(page: Page): Promise<void> {
  const rules = Object.entries(tokens.typeScale).map(
    ([name, { size, lineHeight }]) =>
      `.text-${name} { font-size: ${size * 2}px !important; line-height: ${lineHeight * 2}px !important; }`
  );
  await page.addStyleTag({ content: rules.join('\n') });
}

export async function tickConsentBoxes(page: Page): Promise<void> {
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
}

/** Answers consecutive items of the open questionnaire, starting at `firstItemNumber`. */
export async function answerItems(
  page: Page,
  answers: number[],
  firstItemNumber = 1
): Promise<void> {
  for (const [index, answer] of answers.entries()) {
    await expect(page.getByText(`Question ${firstItemNumber + index} of`)).toBeVisible();
    await page.getByRole('radio', { name: ANSWER_LABELS[answer] }).click();
  }
}
