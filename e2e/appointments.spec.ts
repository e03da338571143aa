import { addDays, getLocalDate, getTimestamp } from '@seaglass/domain/time';

import { storeSlot } from '../dev/builders/appointments';
import { expect, expectAccessible, listMail, signIn, test } from './support';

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
  await Promise.all([signIn(patientPage, patient.email), signIn(portalPage, expert.email)]);

  await patientPage.goto('/appointments/book');
  await patientPage.getByRole('radio', { name: /^12:00/ }).click();
  await patientPage.getByRole('button', { name: 'Request this time' }).click();
  await expect(patientPage.getByText('Waiting for Dr. Okafor')).toBeVisible();

  await portalPage.getByRole('link', { name: /^Appointments/ }).click();
  const confirmButton = portalPage.getByRole('button', { name: /^Confirm: Sam Rivera.*3:00 PM/ });
  await expect(confirmButton).toBeVisible();
  await expectAccessible(portalPage);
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

test('an expert sets weekly hours by keyboard at 768 pixels and books one of them', async ({
  backend,
  createPage,
}) => {
  const expert = await backend.addExpert();
  const patient = await backend.addPatient({ expert });
  const page = await createPage('portal', { viewport: { width: 768, height: 1024 } });
  await signIn(page, expert.email);
  await page.goto('/expert/availability');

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

  await page.goto(`/expert/patients/${patient.id}`);
  await page.getByRole('button', { name: 'Book a visit' }).click();
  await page
    .getByRole('radio', { name: /^Tuesday/ })
    .nth(1)
    .click();
  await page.getByRole('radio', { name: '8:30 AM' }).click();
  await page.getByRole('button', { name: 'Book this time' }).click();
  await expect(page.getByText('Visit booked')).toBeVisible();
});
