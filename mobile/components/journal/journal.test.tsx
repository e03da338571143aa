import { AppError, DAY_MS, getPatientCollectionPath } from '@seaglass/domain/core';
import { act, screen } from '@testing-library/react-native';

import { pressControl, typeText } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { decryptText } from '../../../backend/src/encryption/cipher';
import { buildJournalEntry } from '../../../dev/builders/journal-entries';

const FIELD = 'Your entry';
let phone;
let path;

beforeEach(() => {
  phone = createTestPhone();
  path = getPatientCollectionPath(phone.patientId, 'journalEntries');
});

function storeEntry(text, dayCount = 1, overrides = {}) {
  const createdAt = phone.clock.getCurrentTime() - dayCount * DAY_MS;
  const entry = {
    ...buildJournalEntry(phone.user, phone.dataKey, { text, createdAt }),
    ...overrides,
  };
  phone.server.setData(`${path}/${entry.id}`, entry);
  return entry;
}

const listStoredTexts = () =>
  phone.server.listData(path).map(({ body }) => decryptText(phone.dataKey, body));

describe('writing', () => {
  it('lists an offline entry at once and sends it on reconnect (acceptance 9)', async () => {
    const { setOnline } = await renderScreen('/journal', phone);
    await setOnline(false);
    await pressControl('Write');
    await typeText(FIELD, 'On the plane');
    await pressControl('Save entry');
    expect(
      await screen.findByRole('button', { name: /Waiting to sync, On the plane/ })
    ).toBeVisible();
    await setOnline(true);
    expect(listStoredTexts()).toEqual(['On the plane']);
    expect(screen.queryByText('Waiting to sync')).toBeNull();
  });

  it('restores a draft of 600 characters after the app is killed (E17)', async () => {
    const text = 'Six hundred '.repeat(50);
    const { restartApp } = await renderScreen('/journal/write', phone);
    await typeText(FIELD, text);
    await restartApp('/journal');
    await pressControl('Continue writing');
    expect(screen.getByLabelText(FIELD).props.value).toBe(text);
  });

  it('refuses a 5,001st character beside the field and keeps the text', async () => {
    const text = 'a'.repeat(5001);
    const { restartApp } = await renderScreen('/journal/write', phone);
    await typeText(FIELD, text);
    expect(screen.getByText('An entry can have up to 5,000 characters.')).toBeVisible();
    await pressControl('Save entry');
    await restartApp('/journal/write');
    expect(screen.getByLabelText(FIELD).props.value).toBe(text);
    expect(listStoredTexts()).toEqual([]);
  });

  it('shows markup and mixed scripts literally (E20)', async () => {
    const text = '今天 مرحبا 🙂 <b>& =1+1';
    await renderScreen('/journal', phone);
    await pressControl('Write');
    await typeText(FIELD, text);
    await pressControl('Save entry');
    expect(await screen.findByText(text)).toBeVisible();
  });

  it('does not react to crisis language', async () => {
    await renderScreen('/journal', phone);
    await pressControl('Write');
    await typeText(FIELD, 'I want to kill myself');
    await pressControl('Save entry');
    expect(listStoredTexts()).toHaveLength(1);
    expect(screen.queryByText(/988/)).toBeNull();
  });

  it('keeps a chosen prompt as the draft', async () => {
    const { restartApp } = await renderScreen('/journal/write', phone);
    await pressControl('What do I need right now?');
    await restartApp('/journal/write');
    expect(screen.getByLabelText(FIELD).props.value).toBe('What do I need right now?\n\n');
  });

  it('keeps the text and says so when the phone cannot store the entry', async () => {
    await renderScreen('/journal/write', phone);
    await typeText(FIELD, 'Important');
    jest.spyOn(phone.asyncStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Save entry');
    expect(screen.getByText(/Something went wrong/)).toBeVisible();
    expect(screen.getByLabelText(FIELD).props.value).toBe('Important');
  });
});

describe('an existing entry', () => {
  it('is unchanged after going back before it has loaded (E18)', async () => {
    const entry = storeEntry('Unchanged');
    jest.spyOn(phone.server, 'subscribeToQuery').mockImplementation(() => () => {});
    const { getStores } = await renderScreen(`/journal/write?entryId=${entry.id}`, phone);
    expect(screen.queryByLabelText(FIELD)).toBeNull();
    await pressControl('Back');
    expect(phone.server.listData(path)).toEqual([entry]);
    expect(getStores().drafts.listValues()).toEqual([]);
  });

  it('keeps both texts when another phone saves while it is open (E19)', async () => {
    const entry = storeEntry('Original');
    await renderScreen('/journal', phone);
    await pressControl(/Original/);
    await typeText(FIELD, 'This phone');
    await act(async () => storeEntry('Other phone', 1, { id: entry.id, revision: 2 }));
    await pressControl('Save entry');
    expect(await screen.findByRole('button', { name: /Second version, This phone/ })).toBeVisible();
    expect(screen.getByText('Other phone')).toBeVisible();
  });

  it('keeps its draft reachable after another phone deletes it', async () => {
    const entry = storeEntry('Original');
    const { restartApp } = await renderScreen(`/journal/write?entryId=${entry.id}`, phone);
    await typeText(FIELD, 'Unsaved');
    await act(async () => phone.server.setData(`${path}/${entry.id}`, null));
    await restartApp('/journal');
    await pressControl(/Draft, Unsaved/);
    await pressControl('Save entry');
    expect(listStoredTexts()).toEqual(['Unsaved']);
  });

  it('is deleted only after confirmation', async () => {
    storeEntry('Old news');
    await renderScreen('/journal', phone);
    await pressControl(/Old news/);
    await pressControl('Delete entry');
    expect(listStoredTexts()).toEqual(['Old news']);
    await pressControl('Delete');
    expect(listStoredTexts()).toEqual([]);
  });

  it('cannot be overwritten when it fails to decrypt', async () => {
    const entry = storeEntry('Damaged', 1, { body: 'A'.repeat(64) });
    await renderScreen(`/journal/write?entryId=${entry.id}`, phone);
    expect(await screen.findByText("We couldn't open this entry")).toBeVisible();
  });
});

describe('the list', () => {
  it('searches entries beyond the first page', async () => {
    for (let day = 1; day <= 70; day += 1) storeEntry(day === 70 ? 'The lighthouse' : 'Rain', day);
    await renderScreen('/journal', phone);
    await typeText('Search your entries', 'LIGHT');
    expect(await screen.findByText('The lighthouse')).toBeVisible();
    expect(screen.queryByText('Rain')).toBeNull();
  });

  it('shows cached entries after an offline restart', async () => {
    storeEntry('Cached');
    const { setOnline, restartApp } = await renderScreen('/journal', phone);
    await screen.findByText('Cached');
    await setOnline(false);
    await restartApp('/journal');
    expect(await screen.findByText('Cached')).toBeVisible();
  });

  it('loads on Retry after an error', async () => {
    storeEntry('Recovered');
    const subscription = jest
      .spyOn(phone.server, 'subscribeToQuery')
      .mockImplementation((_, observer) => {
        observer.onError(new AppError('internal', 'The query failed'));
        return () => {};
      });
    await renderScreen('/journal', phone);
    subscription.mockRestore();
    await pressControl('Retry');
    expect(await screen.findByText('Recovered')).toBeVisible();
  });
});
