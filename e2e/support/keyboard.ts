import { type Locator, type Page, expect } from '@playwright/test';

const MAX_TAB_COUNT = 60;
const CONTROL_SELECTOR = [
  'a[href], button, input, select, textarea',
  ...['button', 'link', 'checkbox', 'radio', 'switch', 'tab'].map((role) => `[role=${role}]`),
].join();

async function focusByKeyboard(page: Page, target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await target.evaluate((element) => element.matches(':focus'))) return;
    await page.keyboard.press('Tab');
  }
  throw new Error(`${target} was not reached in ${MAX_TAB_COUNT} presses of Tab`);
}

export async function pressByKeyboard(page: Page, target: Locator): Promise<void> {
  await focusByKeyboard(page, target);
  await page.keyboard.press('Enter');
}

export async function typeByKeyboard(page: Page, target: Locator, text: string): Promise<void> {
  await focusByKeyboard(page, target);
  await page.keyboard.type(text);
}

/** Runs in the page. Lists the controls that have not yet had the focus with a visible change. */
function trackFocus(selector: string): { listPending(): string[] } {
  const scope = Array.from(document.querySelectorAll('[aria-modal=true]')).at(-1) ?? document;
  // A text field draws its focus indicator on an ancestor.
  const getFocusStyle = (control: Element): string =>
    [control, control.parentElement, control.parentElement?.parentElement]
      .map((element) => getComputedStyle(element ?? control))
      .map(({ outline, borderColor, boxShadow }) => `${outline} ${borderColor} ${boxShadow}`)
      .join();

  (document.activeElement as HTMLElement).blur();
  const controls = Array.from(scope.querySelectorAll(selector)).filter(
    (control) =>
      control.checkVisibility({ visibilityProperty: true }) &&
      !control.closest('[inert], [aria-hidden=true], [aria-disabled=true], :disabled') &&
      // A grid is one tab stop, and the arrow keys move inside it.
      !control.matches('[role=grid] [tabindex="-1"]')
  );
  const pendingStyles = new Map(controls.map((control) => [control, getFocusStyle(control)]));
  document.addEventListener(
    'keyup',
    ({ target }) => {
      const control = target as Element;
      if (pendingStyles.get(control) !== getFocusStyle(control)) pendingStyles.delete(control);
    },
    { capture: true }
  );
  return {
    listPending: () =>
      [...pendingStyles.keys()]
        .filter((control) => control.isConnected)
        .map((control) => control.ariaLabel ?? control.textContent ?? ''),
  };
}

/** Fails when Tab does not reach a control of the page or its top dialog, or shows no focus on it. */
export async function expectKeyboardAccess(page: Page): Promise<void> {
  const tracker = await page.evaluateHandle(trackFocus, CONTROL_SELECTOR);
  const listPending = (): Promise<string[]> => tracker.evaluate((state) => state.listPending());
  let pendingNames = await listPending();
  // A date input has four tab stops, and a scrolling area may have one.
  let remainingCount = 4 * pendingNames.length + 4;
  while (pendingNames.length > 0 && remainingCount > 0) {
    for (let index = 0; index < pendingNames.length; index += 1) await page.keyboard.press('Tab');
    remainingCount -= pendingNames.length;
    pendingNames = await listPending();
  }
  expect.soft(pendingNames, 'controls that Tab did not reach with a visible focus').toEqual([]);
}
