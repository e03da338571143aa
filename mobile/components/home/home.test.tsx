import { AppError, getPatientCollectionPath } from '@seaglass/domain/core';
import { QUESTIONNAIRE_TYPES } from '@seaglass/domain/questionnaire';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Animated, Modal } from 'react-native';

import { pressControl, pressHardwareBack, pressTwice, typeText } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

function createPhoneWithResponses() {
  const phone = createTestPhone();
  const path = getPatientCollectionPath(phone.patientId, 'questionnaireResponses');
  const submittedAt = phone.clock.getCurrentTime();
  for (const type of QUESTIONNAIRE_TYPES) {
    const response = { id: type, type, item9: 0, submittedAt, receivedAt: submittedAt };
    phone.server.setData(`${path}/${type}`, response);
  }
  return phone;
}

/** Makes the queries of `collection` answer through `respond` instead of with data. */
function interceptQueries(phone, collection, respond) {
  const { subscribeToQuery } = phone.server;
  phone.server.subscribeToQuery = (spec, observer) => {
    if (!spec.path.endsWith(collection)) return subscribeToQuery(spec, observer);
    respond(observer);
    return () => {};
  };
}

describe('Up next', () => {
  it('names the next check-in when nothing is due', async () => {
    await renderScreen('/', createPhoneWithResponses());
    expect(screen.getByText('Nothing is due')).toBeOnTheScreen();
    expect(screen.getByText('Your next check-in is on Tuesday 19 January')).toBeOnTheScreen();
  });

  it('shows a skeleton while the medications load', async () => {
    const phone = createPhoneWithResponses();
    interceptQueries(phone, 'medications', () => {});
    await renderScreen('/', phone);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers Retry when the medications fail to load', async () => {
    const phone = createPhoneWithResponses();
    interceptQueries(phone, 'medications', ({ onError }) =>
      onError(new AppError('unavailable', 'No connection'))
    );
    await renderScreen('/', phone);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('opens one screen for a double tap on a shortcut', async () => {
    await renderScreen('/');
    await pressTwice('Vent Zone');
    await pressControl('Back');
    expect(screen.getByText('Up next')).toBeOnTheScreen();
  });

  it('hides an open sheet while the crisis sheet has led to another screen', async () => {
    await renderScreen('/mood/log');
    await pressControl('Add your own tag');
    await typeText('Tag', 'exams');
    fireEvent.press(screen.getAllByRole('button', { name: 'Crisis help' }).at(-1));
    await pressControl(/^Safety plan/);
    expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
    await pressControl('Back');
    expect(screen.getByLabelText('Tag')).toHaveDisplayValue('exams');
  });

  it("returns to the safety plan's previous step on the hardware back button", async () => {
    await renderScreen('/safety-plan/edit');
    await pressControl('Next');
    await pressHardwareBack();
    expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
  });

  it('returns from the code to the address on the hardware back button', async () => {
    const { phone } = await renderScreen('/', createTestPhone(), { isSignedIn: false });
    await typeText('Email', phone.user.email);
    await pressControl('Send code');
    await pressHardwareBack();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(phone.user.email);
  });
});

describe('accessibility', () => {
  it('opens a sheet without motion when the system reduces motion', async () => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
    await renderScreen('/');
    const startTiming = jest.spyOn(Animated, 'timing');
    await pressControl('Crisis help');
    expect(startTiming.mock.calls.map(([, { duration }]) => duration)).toEqual([0]);
  });

  // React Native flattens any other view away, and ignores `aria-live` on a Text.
  it('keeps the live regions of a toast, an error and the offline banner as native views', async () => {
    const { setOnline } = await renderScreen('/mood/log');
    await setOnline(false);
    await pressControl('Save mood');
    const regions = screen.UNSAFE_root.findAll(
      ({ type, props }) => typeof type === 'string' && props['aria-live']
    );
    expect(regions.length).toBeGreaterThanOrEqual(3);
    expect(regions.filter(({ props }) => props.collapsable !== false)).toHaveLength(0);
  });
});
