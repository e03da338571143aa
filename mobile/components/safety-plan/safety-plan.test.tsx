import { getPatientDocumentPath } from '@seaglass/domain/core';
import { SAFETY_PLAN_ID, setSafetyPlanSharingContract } from '@seaglass/domain/safety-plan';
import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { pressControl, typeText } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { buildSafetyPlan } from '../../../dev/builders/safety-plans';

let phone;
const getPlanPath = () => getPatientDocumentPath(phone.patientId, 'safetyPlans', SAFETY_PLAN_ID);
const getStoredPlan = () => phone.server.getData(getPlanPath());
const storePlan = (fields = {}) =>
  phone.server.setData(getPlanPath(), { ...buildSafetyPlan(phone.patientId, 1), ...fields });

beforeEach(() => {
  phone = createTestPhone();
});

describe('the safety plan', () => {
  it('is written step by step, and a step may stay blank', async () => {
    await renderScreen('/safety-plan', phone);
    await pressControl('Make my plan');
    await typeText('Sign 1', 'I skip\nmeals');
    await pressControl('Next');
    await pressControl('Go for a walk');
    for (const name of ['Next', 'Next', 'Next', 'Next', 'Save']) await pressControl(name);
    expect(getStoredPlan()).toMatchObject({
      warningSigns: ['I skip meals'],
      copingActions: ['Go for a walk'],
      distractions: [],
      revision: 2,
    });
  });

  it('opens from the crisis sheet offline after a restart, and calls a contact', async () => {
    storePlan();
    const { setOnline, restartApp } = await renderScreen('/care', phone);
    await setOnline(false);
    await restartApp('/care');
    for (const name of ['Crisis help', /Safety plan/, 'Call Maya (sister)'])
      await pressControl(name);
    expect(phone.dialer.openCall).toHaveBeenCalledWith('(212) 555-0142');
  });

  it('shows an invalid phone number beside its field, and stores nothing', async () => {
    await renderScreen('/safety-plan/edit?section=supportContacts', phone);
    await typeText('Name 1', 'Maya');
    await typeText('Phone number 1 (optional)', 'call her');
    await pressControl('Save');
    expect(screen.getByText(/Enter a phone number/)).toBeOnTheScreen();
    expect(getStoredPlan()).toBeNull();
  });

  it('keeps typed text and chosen ideas across a restart', async () => {
    const { restartApp } = await renderScreen('/safety-plan/edit', phone);
    await typeText('Sign 1', 'I skip meals');
    await pressControl('I feel trapped');
    await restartApp('/safety-plan/edit');
    expect(screen.getByDisplayValue('I skip meals')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('I feel trapped')).toBeOnTheScreen();
  });

  it('removes an entry', async () => {
    storePlan({ warningSigns: ['First', 'Second'] });
    await renderScreen('/safety-plan', phone);
    for (const name of ['Edit: My warning signs', 'Remove sign 1', 'Save'])
      await pressControl(name);
    expect(getStoredPlan().warningSigns).toEqual(['Second']);
  });

  it('keeps both copies when another phone edited the same step meanwhile', async () => {
    storePlan({ warningSigns: ['Original'] });
    const { setOnline } = await renderScreen('/safety-plan', phone);
    await setOnline(false);
    await pressControl('Edit: My warning signs');
    await typeText('Sign 1', 'From this phone');
    await pressControl('Save');
    storePlan({ warningSigns: ['From the other phone'], revision: 2 });
    await setOnline(true);
    expect(getStoredPlan()).toMatchObject({
      warningSigns: ['From the other phone', 'From this phone'],
      revision: 3,
    });
  });

  it('lists an edit as unsent when both copies together exceed the limit', async () => {
    const { setOnline, getStores } = await renderScreen('/safety-plan/edit', phone);
    await setOnline(false);
    await typeText('Sign 1', 'From this phone');
    await pressControl('Next');
    storePlan({ warningSigns: Array.from({ length: 20 }, (_, index) => `Sign ${index}`) });
    await setOnline(true);
    expect(getStoredPlan().warningSigns).toHaveLength(20);
    expect(getStores().outbox.store.getState().items).toMatchObject([
      { failureMessage: expect.stringContaining('up to 20 entries') },
    ]);
  });

  it('is private until the patient shares it', async () => {
    storePlan();
    const setSharing = phone.server.handleCall(setSafetyPlanSharingContract);
    await renderScreen('/safety-plan', phone);
    expect(screen.getByText('Only you can see your plan.')).toBeOnTheScreen();
    await pressControl('Share with Dr. Okafor', 'switch');
    expect(setSharing).toHaveBeenCalledWith({ isShared: true });
  });
});

describe('the exercises, offline', () => {
  afterEach(() => jest.useRealTimers());

  async function startBreathing() {
    const { setOnline } = await renderScreen('/exercises/breathing', phone);
    await setOnline(false);
    jest.useFakeTimers();
    await pressControl('Start');
  }
  const advanceTime = (durationMs) => act(async () => jest.advanceTimersByTime(durationMs));

  it('marks the change from breathing in to breathing out with a haptic', async () => {
    await startBreathing();
    const playHaptic = jest.spyOn(Haptics, 'selectionAsync').mockClear();
    await advanceTime(4000);
    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
    expect(playHaptic).toHaveBeenCalledTimes(1);
  });

  it('ends the breathing after 12 breaths', async () => {
    await startBreathing();
    for (let index = 0; index < 12; index += 1) {
      await advanceTime(4000);
      await advanceTime(6000);
    }
    expect(screen.getByRole('button', { name: 'Go again' })).toBeOnTheScreen();
  });

  it('goes through the five senses', async () => {
    const { setOnline } = await renderScreen('/exercises/grounding', phone);
    await setOnline(false);
    for (const name of ['Next', 'Next', 'Next', 'Next']) await pressControl(name);
    expect(screen.getByText('Find 1 thing you can taste')).toBeOnTheScreen();
    await pressControl('Finish');
    expect(screen.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });
});
