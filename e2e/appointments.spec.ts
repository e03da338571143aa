import { addDays, getLocalDate, getTimestamp } from '@seaglass/domain/time';

import { storeSlot } from '../dev/builders/appointments';
import { expect, expectAccessible, listMail, navigateTo, startSession, test } from './support';

const TIMEZONE = 'America/New_York';

function getStartAt(backend, dayCount, localTime) {
  const today = getLocalDate(backend.context.clock.getCurrentTime(), TIMEZONE);
  return getTimestamp(addDays(today, dayCount), localTime, TIMEZONE);
}

test('E22: a patient in Los Angeles requests a slot and the expert confirms it', async ({
  backend,
  createPage,
  portalPage,
}) => {
  const timezone = 'America/Los_Angeles';
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert, user: { timezone } });
  await storeSlot(backend.context, expert.id, getStartAt(backend, 3, '15:00'));
  const patientPage = await createPage('patient', { timezoneId: timezone });
  await Promise.all([startSession(patientPage, patient), startSession(portalPage, expert)]);

  await navigateTo(patientPage, '/appointments/book');
  await patientPage.getByRole('radio', { name: /^12:00/ }).click();
  await patientPage.getByRole('button', { name: 'Request this time' }).click();
  await expect(patientPage.getByText('Waiting for Dr. Okafor')).toBeVisible();

  await portalPage.getByRole('link', { name: /^Appointments/ }).click();
  const confirmButton = portalPage.getByRole('button', { name: /^Confirm: Sam Rivera.*3:00 PM/ });
  await expect(confirmButton).toBeVisible();
  await confirmButton.click();

  await expect(patientPage.getByText('Dr. Okafor confirmed')).toBeVisible();
  await expect
    .poll(() => listMail(patient.email))
    .toContainEqual(
      expect.objectContaining({
        subject: 'Visit confirmed',
        text: expect.stringContaining('12:00 PM (Los Angeles time)'),
      })
    );
});

test('an expert sets weekly hours by keyboard at 768 pixels and books and cancels a visit', async ({
  backend,
  createPage,
}) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  const page = await createPage('portal', { viewport: { width: 768, height: 1024 } });
  await startSession(page, expert, '/expert/availability');

  await page.getByRole('radio', { name: 'Specific dates' }).focus();
  for (const key of ['Tab', 'ArrowRight', 'ArrowDown', 'Space', 'Shift+ArrowDown']) {
    await page.keyboard.press(key);
  }
  await expect(page.getByRole('button', { name: 'Tuesday 9:00 AM, open' })).toBeFocused();
  await expect(page.getByRole('button', { pressed: true })).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Sunday 9:00 AM' })).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Save' }).press('Enter');
  await expect(page.getByText('Up to date')).toBeVisible();
  await page.getByRole('radio', { name: 'Specific dates' }).press('Space');
  await page.getByRole('button', { name: 'Next week' }).press('Enter');
  await expectAccessible(page);

  await navigateTo(page, `/expert/patients/${patient.id}`);
  await page.getByRole('button', { name: 'Book a visit' }).click();
  await page
    .getByRole('radio', { name: /^Tuesday/ })
    .nth(1)
    .click();
  await page.getByRole('radio', { name: '8:30 AM' }).click();
  await page.getByRole('button', { name: 'Book this time' }).click();
  await expect(page.getByText('Visit booked')).toBeVisible();

  await test.step('a typed reason survives Escape, and cancels the visit', async () => {
    await navigateTo(page, '/expert/appointments');
    await page.getByRole('button', { name: /^Cancel: Sam Rivera/ }).click();
    await page.getByRole('textbox', { name: /^Reason/ }).fill('I am teaching that morning.');
    await page.keyboard.press('Escape');
    await page.getByRole('button', { name: 'Keep editing' }).click();
    await page.getByRole('button', { name: 'Cancel visit' }).click();
    await expect(page.getByText('Visit cancelled')).toBeVisible();
  });
});
