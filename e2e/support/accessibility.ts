import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Fails on any violation that axe finds in the page now, of WCAG 2.1 A and AA or of `extraTags`. */
export async function expectAccessible(page: Page, extraTags: string[] = []): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    // Both skip work: a helper page for cross-origin frames, and the details of passed checks.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags([...WCAG_TAGS, ...extraTags])
    // axe would wait forever for a sandboxed frame, where it cannot run.
    .exclude('iframe[sandbox]')
    .analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`)
  );
  expect.soft(descriptions).toEqual([]);
}
