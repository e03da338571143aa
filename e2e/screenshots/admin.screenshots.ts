import type { CareCoordination, CoordinationItem } from '@seaglass/domain/admin';
import { DAY_MS, HOUR_MS } from '@seaglass/domain/core';

import { admin, secondExpert } from '../../dev/seed/staff-profiles';
import { captureScreen, expect, startSession, stubCallable, test } from '../support';
import {
  chooseCsvFile,
  chooseOption,
  disablePrintDialog,
  getButton,
  getPrintedLetters,
  openAdminPage,
} from '../support/admin-portal';

const CSV = [
  'Name;Email;Date of birth;Phone;Expert email',
  `Inès Moreau;ines@example.com;03/04/1990;(212) 555-0111;${secondExpert.email}`,
  'Tomás Ruiz;tomas@example.com;11/02/1984;;',
  '今天 مرحبا 🙂 <b>& =1+1;literal@example.com;1979-12-01;;',
  'Hana Kim;hana@example;31/02/1995;;',
  'Omar Aziz;omar@example.com;1988-06-30;;nobody@example.com',
].join('\n');

function buildCoordination(now: number, isEmpty: boolean): CareCoordination {
  function buildSection(
    names: string[],
    offsetMs: number,
    overrides: Partial<CoordinationItem> = {}
  ) {
    const items = (isEmpty ? [] : names).map((displayName) => ({
      id: displayName,
      userId: 'sam-rivera',
      role: 'patient' as const,
      displayName,
      email: `${displayName.split(' ')[0]?.toLowerCase()}@example.com`,
      phone: '(212) 555-0142',
      expert: secondExpert,
      timestamp: now + offsetMs,
      isUrgent: false,
      ...overrides,
    }));
    return { totalCount: items.length, items };
  }
  return {
    overdueFlags: buildSection(['Sam Rivera'], -3 * HOUR_MS, { isUrgent: true }),
    uncoveredAbsences: buildSection([secondExpert.displayName], 5 * DAY_MS, { expert: null }),
    unassignedPatients: buildSection(
      ['Inès Moreau', 'Tomás Ruiz', 'Hana Kim', 'Omar Aziz', 'Li Wei'],
      0,
      { expert: null }
    ),
    unansweredRequests: buildSection(['Priya Nair'], DAY_MS),
    noShows: buildSection(['Luis Ortega'], -2 * DAY_MS),
    failedDeliveries: buildSection(['Jon Weber'], -HOUR_MS),
    unusedInvitations: buildSection(['Hana Kim'], 3 * DAY_MS),
  };
}

test('admin pages', async ({ backend, portalPage: page }) => {
  async function captureWhenVisible(text: string | RegExp, name: string): Promise<void> {
    await expect(page.getByText(text).first()).toBeVisible();
    await captureScreen(page, `admin/${name}`);
  }
  const now = backend.context.clock.getCurrentTime();
  await stubCallable(page, 'getCareCoordination', buildCoordination(now, false));
  await disablePrintDialog(page);
  await startSession(page, admin);
  await captureWhenVisible('No expert has acknowledged', 'coordination');
  await page.getByRole('region', { name: 'Unused invitations' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin/coordination-end');
  await getButton(page, 'Contact: Sam Rivera').click();
  await captureWhenVisible('Call Sam Rivera', 'contact');
  await page.keyboard.press('Escape');
  await stubCallable(page, 'getCareCoordination', buildCoordination(now, true));
  await getButton(page, 'Refresh').click();
  await captureWhenVisible('Nothing needs you', 'coordination-empty');

  await openAdminPage(page, 'Patients');
  await captureWhenVisible(/^1–\d+ of/, 'patients');
  await getButton(page, 'New patient').click();
  await getButton(page, 'Create patient').click();
  await captureWhenVisible('Enter a name.', 'patient-form');
  await page.keyboard.press('Escape');
  await getButton(page, /^Manage /)
    .first()
    .click();
  await captureWhenVisible('Edit details', 'patient-menu');
  await page.keyboard.press('Escape');
  await page.setViewportSize({ width: 768, height: 860 });
  await captureScreen(page, 'admin/patients-768');
  await page.setViewportSize({ width: 1360, height: 860 });

  await openAdminPage(page, 'Staff');
  await captureWhenVisible('Manage', 'staff');
  const invitation = {
    userId: 'noor',
    role: 'expert',
    displayName: 'Dr. Noor Haddad',
    email: 'noor@example.com',
    code: 'K7MX-49TA-WC3H',
    expiresAt: now + 14 * DAY_MS,
  };
  await stubCallable(page, 'inviteStaff', { invitation });
  await getButton(page, 'Invite staff').click();
  await page.getByLabel('Name', { exact: true }).fill(invitation.displayName);
  await page.getByLabel('Email', { exact: true }).fill(invitation.email);
  await page.getByLabel('Licence number').fill('PSY-40112');
  await captureScreen(page, 'admin/staff-form');
  await getButton(page, 'Create invitation').click();
  await captureWhenVisible(invitation.code, 'invitation');
  await getButton(page, 'Done').click();

  await openAdminPage(page, 'Assignments');
  await page.getByRole('textbox').fill('sam@');
  await getButton(page, 'Select all 1').click();
  await captureWhenVisible('1 patient selected', 'assignments');
  await getButton(page, 'Assign an expert').click();
  await chooseOption(page, 'Expert', secondExpert.displayName);
  await captureWhenVisible('will be cancelled', 'assignment-preview');
  await getButton(page, 'Cancel').click();
  await page.getByRole('tab', { name: 'Absence cover' }).click();
  await captureWhenVisible(/No absence is planned|Covered by/, 'cover');
  await page.getByRole('tab', { name: 'History' }).click();
  await captureWhenVisible(/^1–\d+ of/, 'assignment-history');

  await openAdminPage(page, 'Audit log');
  await captureWhenVisible(/^1–\d+ of/, 'audit-log');
  await openAdminPage(page, 'Settings');
  await captureWhenVisible('Offer the companion', 'settings');

  await openAdminPage(page, 'Import');
  await captureWhenVisible('What the file needs', 'import-start');
  await chooseCsvFile(page, CSV);
  await captureWhenVisible('Which comes first', 'import-date-order');
  await page.getByRole('radio', { name: 'Day first' }).click();
  await captureWhenVisible('Ready to import', 'import-preview');
  await stubCallable(page, 'importPatients', {
    invitations: [{ ...invitation, role: 'patient', displayName: '今天 مرحبا 🙂 <b>& =1+1' }],
    existingPatients: [
      { patientId: 'ines', isInvited: true },
      { patientId: 'tomas', isInvited: false },
    ],
    errors: [],
  });
  await page.route('**/importPatients', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Import 3 patients').click();
  await captureWhenVisible('Import paused', 'import-paused');
  await getButton(page, 'Continue').click();
  await captureWhenVisible('Import finished', 'import-finished');
  await getButton(page, 'Print 1 letter').click();
  await expect(getPrintedLetters(page)).toHaveCount(1);
  await page.locator('iframe[title="Invitation letters"]').evaluate((frame) => {
    frame.style.cssText =
      'position: fixed; inset: 0; width: 605px; height: 100%; padding: 0 378px; box-sizing: content-box; border: 0; background: white';
  });
  await captureScreen(page, 'admin/letter');
});
