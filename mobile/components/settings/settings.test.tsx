import {
  confirmEmailChangeContract,
  deleteAccountContract,
  requestEmailChangeContract,
  signOutEverywhereContract,
} from '@seaglass/domain/account';
import { AppError, COLLECTIONS, MINUTE_MS, getPatientDocumentPath } from '@seaglass/domain/core';
import { listExportRecordsContract } from '@seaglass/domain/export';
import { markMessagesReadContract } from '@seaglass/domain/message';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressControl, typeText, setAppState } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { buildJournalEntry } from '../../../dev/builders/journal-entries';
import { buildMessage } from '../../../dev/builders/messages';

let phone;

const queryLockScreen = () => screen.queryByText('Seaglass is locked');
const listStoredKeys = async () => (await phone.asyncStorage.getAllKeys()).join();

/** Opens `url` with the lock turned on. Every later prompt fails until `unlockApp`. */
async function renderWithLock(url, timeoutMs = 0) {
  const app = await renderScreen(url, phone);
  await act(() => app.getStores().appLock.saveSettings({ isEnabled: true, timeoutMs }));
  phone.biometrics.authenticate.mockResolvedValue('failed');
  return app;
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => (deferred.resolve = resolve));
  return deferred;
}

async function leaveAndReturn(durationMs = 0) {
  await setAppState('background');
  phone.clock.advanceTime(durationMs);
  await setAppState('active');
}

async function unlockApp(result = 'succeeded') {
  phone.biometrics.authenticate.mockResolvedValueOnce(result);
  await pressControl('Unlock');
}

beforeEach(() => {
  phone = createTestPhone();
});

describe('app lock', () => {
  it('locks at the next start once it is turned on', async () => {
    const { restartApp } = await renderScreen('/settings/app-lock', phone);
    await pressControl('Lock Seaglass', 'switch');
    phone.biometrics.authenticate.mockResolvedValue('failed');
    await restartApp('/you');
    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByText('Sam Rivera')).toBeNull();
  });

  it('cannot be turned on without a device passcode', async () => {
    phone.biometrics.authenticate.mockResolvedValue('unavailable');
    await renderScreen('/settings/app-lock', phone);
    await pressControl('Lock Seaglass', 'switch');
    expect(screen.getByText(/First set a passcode/)).toBeOnTheScreen();
    expect(screen.getByRole('switch')).not.toBeChecked();
  });

  it('cannot be turned off without authentication', async () => {
    await renderWithLock('/settings/app-lock');
    await pressControl('Lock Seaglass', 'switch');
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('hides typed text from screen readers and keeps it', async () => {
    await renderWithLock('/settings/email');
    await typeText('New email', 'half@');
    await leaveAndReturn();
    expect(screen.queryByDisplayValue('half@')).toBeNull();
    await unlockApp();
    expect(screen.getByDisplayValue('half@')).toBeOnTheScreen();
  });

  it('covers an open sheet', async () => {
    await renderWithLock('/settings');
    await pressControl('Sign out');
    await leaveAndReturn();
    expect(screen.queryByText('Sign out of Seaglass?')).toBeNull();
    await unlockApp();
    expect(screen.getByText('Sign out of Seaglass?')).toBeOnTheScreen();
  });

  it('presents a sheet that opens during the lock only after the unlock', async () => {
    await renderWithLock('/settings');
    const { onPress } = screen.UNSAFE_getByProps({ title: 'Sign out' }).props;
    await leaveAndReturn();
    await act(async () => onPress());
    expect(screen.queryByText('Sign out of Seaglass?', { includeHiddenElements: true })).toBeNull();
    await unlockApp();
    expect(screen.getByText('Sign out of Seaglass?')).toBeOnTheScreen();
  });

  it('offers only the call and the text in Crisis help', async () => {
    await renderWithLock('/settings');
    await leaveAndReturn();
    await pressControl('Crisis help');
    expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Text 988' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /safety plan|Message|ground/i })).toBeNull();
  });

  it('marks no message read until it is unlocked', async () => {
    const markRead = phone.server.handleCall(markMessagesReadContract);
    await renderWithLock('/messages');
    await leaveAndReturn();
    const message = buildMessage(
      phone.patientId,
      phone.expert,
      'Hello',
      phone.clock.getCurrentTime()
    );
    await act(async () =>
      phone.server.setData(getPatientDocumentPath(phone.patientId, 'messages', message.id), message)
    );
    expect(markRead).not.toHaveBeenCalled();
    await unlockApp();
    expect(markRead).toHaveBeenCalled();
  });

  it.each([
    [MINUTE_MS - 1, false],
    [MINUTE_MS, true],
    [-MINUTE_MS, true],
  ])('with a timeout of 1 minute, after %i ms is locked: %s', async (durationMs, isLocked) => {
    await renderWithLock('/settings', MINUTE_MS);
    await leaveAndReturn(durationMs);
    expect(queryLockScreen() !== null).toBe(isLocked);
  });

  it("does not lock again because of Android's passcode prompt", async () => {
    await renderWithLock('/settings');
    await leaveAndReturn();
    const prompt = createDeferred();
    await unlockApp(prompt.promise);
    await setAppState('background');
    await act(async () => prompt.resolve('succeeded'));
    await setAppState('active');
    expect(queryLockScreen()).toBeNull();
  });

  it('covers the screen in the app switcher even when it is off', async () => {
    await renderScreen('/settings', phone);
    await setAppState('inactive');
    expect(screen.queryByText(phone.user.email)).toBeNull();
    await setAppState('active');
    expect(screen.getByText(phone.user.email)).toBeOnTheScreen();
  });
});

describe('account', () => {
  async function confirmDeletion() {
    await pressControl('Delete my account');
    await pressControl("I understand this can't be undone", 'checkbox');
    await pressControl('Yes, delete it');
  }

  it('changes the address with the code', async () => {
    phone.server.handleCall(requestEmailChangeContract);
    const confirmChange = phone.server.handleCall(confirmEmailChangeContract);
    await renderScreen('/settings/email', phone);
    await typeText('New email', 'New@example.com');
    await pressControl('Send code');
    await typeText('6-digit code', '042917');
    await pressControl('Continue');
    expect(confirmChange).toHaveBeenCalledWith({ email: 'new@example.com', code: '042917' });
  });

  it('signs out everywhere', async () => {
    const signOut = phone.server.handleCall(signOutEverywhereContract);
    const { getStores } = await renderScreen('/settings', phone);
    await pressControl(/^Sign out everywhere/);
    await pressControl('Yes, sign out everywhere');
    expect(signOut).toHaveBeenCalled();
    await waitFor(() => expect(getStores()).toBeUndefined());
  });

  it('stays signed in and says so when the deletion fails', async () => {
    await renderScreen('/settings/delete-account', phone);
    await confirmDeletion();
    expect(screen.getByText(/We couldn't connect/)).toBeOnTheScreen();
  });

  it('erases the phone when the deletion succeeded and its reply was lost', async () => {
    phone.server.handleCall(deleteAccountContract, () => {
      jest
        .spyOn(phone.server, 'getDocument')
        .mockRejectedValue(new AppError('permission_denied', 'Refused'));
      throw new AppError('unavailable', 'The reply was lost');
    });
    const { getStores } = await renderWithLock('/settings/delete-account');
    await getStores().drafts.setValue('journal', 'A draft');
    await confirmDeletion();
    expect(await screen.findByText(/Your account is closed/)).toBeOnTheScreen();
    await waitFor(async () => expect(await listStoredKeys()).not.toContain(phone.patientId));
  });

  it('lists who changed the record, and when', async () => {
    const entry = {
      id: 'entry',
      patientId: phone.patientId,
      actorName: 'Lee Park',
      actorRole: 'admin',
    };
    const createdAt = phone.clock.getCurrentTime();
    phone.server.setData(`${COLLECTIONS.auditLogEntries}/entry`, {
      ...entry,
      action: 'changed',
      createdAt,
    });
    await renderScreen('/settings/access-log', phone);
    for (const text of ['Lee Park', 'Clinic admin · 9:41', 'Changed']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('lists when a consent was accepted and withdrawn', async () => {
    const acceptedAt = Date.parse('2027-01-04T15:00:00Z');
    const record = {
      id: 'health',
      healthDataAccepted: true,
      acceptedAt,
      withdrawnAt: phone.clock.getCurrentTime(),
    };
    phone.server.setData(
      getPatientDocumentPath(phone.patientId, 'consentRecords', record.id),
      record
    );
    await renderScreen('/settings/consent', phone);
    expect(await screen.findByText(/Accepted: 4 Jan\sWithdrawn: Today/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  const handleExport = (delay?) =>
    phone.server.handleCall(listExportRecordsContract, async ({ collection }) => {
      await delay;
      const entry = buildJournalEntry(phone.user, phone.dataKey, {
        text: 'A private line',
        createdAt: 1,
      });
      return { records: collection === 'journalEntries' ? [entry] : [], nextCursor: null };
    });

  it.each([false, true])(
    'with the Vent Zone ticked: %s, the PDF follows the box',
    async (isTicked) => {
      handleExport();
      await renderScreen('/settings/export', phone);
      if (isTicked) await pressControl('Add my Vent Zone', 'checkbox');
      await pressControl('Share PDF');
      const [{ fileName, content }] = phone.exportFiles.sharedFiles;
      expect(fileName).toBe('Seaglass-2027-01-12.pdf');
      expect(content.includes('A private line')).toBe(isTicked);
    }
  );

  it('removes the shared file when the screen is left', async () => {
    handleExport();
    await renderScreen('/settings/export', phone);
    await pressControl('Share JSON file');
    expect(phone.exportFiles.files.size).toBe(1);
    await act(async () => router.replace('/settings'));
    expect(phone.exportFiles.files.size).toBe(0);
  });

  it.each([
    ['Cancel', () => pressControl('Cancel')],
    ['the lock', () => leaveAndReturn()],
  ])('opens no share sheet after %s', async (_, interruptExport) => {
    const reply = createDeferred();
    handleExport(reply.promise);
    await renderWithLock('/settings/export');
    await pressControl('Share JSON file');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await interruptExport();
    await act(async () => reply.resolve());
    expect(phone.exportFiles.sharedFiles).toEqual([]);
  });
});
