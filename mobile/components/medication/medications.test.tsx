import { HOUR_MS, getPatientDocumentPath } from '@seaglass/domain/core';
import { createStoppedMedication, recordDoseContract } from '@seaglass/domain/medication';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/test-support/interactions';
import { renderScreen } from '@/test-support/render-screen';
import { createTestPhone } from '@/test-support/test-phone';

import { buildEditedMedication, buildMedication } from '../../../dev/builders/medications';

function storeMedication(phone, medication) {
  const path = getPatientDocumentPath(phone.patientId, 'medications', medication.id);
  phone.server.setData(path, { ...medication, patientId: phone.patientId });
}

/** The time is 09:41 on Tuesday 12 January. */
function createPhone(medications = [buildMedication()]) {
  const phone = createTestPhone();
  medications.forEach((medication) => storeMedication(phone, medication));
  return { phone, recordDose: phone.server.handleCall(recordDoseContract) };
}

describe('Medications', () => {
  it('shows an empty state without medications', async () => {
    await renderScreen('/medications');
    expect(await screen.findByText('No medications')).toBeOnTheScreen();
  });

  it('E12: corrects a taken dose to missed', async () => {
    const { phone, recordDose } = createPhone();
    await renderScreen('/medications', phone);
    await pressControl('Taken: Sertraline at 9:00');
    await pressControl('Change Sertraline at 9:00');
    await pressControl('Missed: Sertraline at 9:00');
    expect(await screen.findByText('Missed')).toBeOnTheScreen();
    const [[takenRecord], [missedRecord]] = recordDose.mock.calls;
    expect(missedRecord.version).toBeGreaterThan(takenRecord.version);
  });

  it('acceptance 3: shows an unrecorded dose as missed at 13:01, with Change', async () => {
    const { phone } = createPhone();
    phone.clock.setTime('2027-01-12T13:01:00-05:00');
    await renderScreen('/medications', phone);
    expect(await screen.findByText('Missed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Change Sertraline at 9:00' })).toBeOnTheScreen();
  });

  it('offers no change for a dose that is more than 24 hours old', async () => {
    await renderScreen('/medications', createPhone().phone);
    await pressControl(/Monday 11 January/, 'radio');
    expect(screen.getByText('Missed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sertraline at/ })).toBeNull();
  });

  it('E11: shows an earlier day with the dose that it had', async () => {
    const changedAt = Date.parse('2027-01-11T18:00:00-05:00');
    const medication = buildEditedMedication(buildMedication(), { dose: '100 mg' }, changedAt);
    await renderScreen('/medications', createPhone([medication]).phone);
    await pressControl(/Monday 11 January/, 'radio');
    expect(screen.getByText('50 mg')).toBeOnTheScreen();
  });

  it('E14: keeps an offline Taken across a restart and sends the time of the tap', async () => {
    const { phone, recordDose } = createPhone();
    const recordedAt = phone.clock.getCurrentTime();
    const { setOnline, restartApp } = await renderScreen('/medications', phone);
    await setOnline(false);
    await pressControl('Taken: Sertraline at 9:00');
    phone.clock.advanceTime(72 * HOUR_MS);
    await restartApp('/medications');
    await pressControl(/Tuesday 12 January/, 'radio');
    expect(screen.getByText('Taken at 9:41')).toBeOnTheScreen();
    await setOnline(true);
    await waitFor(() =>
      expect(recordDose).toHaveBeenCalledWith(expect.objectContaining({ recordedAt }))
    );
  });

  it('says that a medication has been stopped, and offers no dose', async () => {
    const stoppedAt = Date.parse('2027-01-12T09:30:00-05:00');
    const medication = createStoppedMedication(buildMedication(), 'America/New_York', stoppedAt);
    await renderScreen('/medications', createPhone([medication]).phone);
    expect(await screen.findByText('This medication stopped today.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Taken/ })).toBeNull();
  });
});

describe('Home', () => {
  it('adds the points of a dose at once while offline', async () => {
    const { setOnline } = await renderScreen('/', createPhone().phone);
    await setOnline(false);
    await pressControl('Taken: Sertraline');
    expect(await screen.findByText('2 points')).toBeOnTheScreen();
  });

  it("keeps the next medication's Taken away from a double tap", async () => {
    const buspirone = buildMedication({
      id: 'buspirone',
      name: 'Buspirone',
      timesOfDay: ['09:30'],
    });
    await renderScreen('/', createPhone([buildMedication(), buspirone]).phone);
    await pressControl('Taken: Sertraline');
    expect(screen.queryByRole('button', { name: 'Taken: Buspirone' })).toBeNull();
  });

  it('offers the dose again after Undo', async () => {
    await renderScreen('/', createPhone().phone);
    await pressControl('Taken: Sertraline');
    await pressControl('Undo');
    expect(await screen.findByRole('button', { name: 'Taken: Sertraline' })).toBeOnTheScreen();
  });
});
