import { type AvailabilitySlot, EMPTY_AVAILABILITY } from '@seaglass/domain/availability';
import { COLLECTIONS, DAY_MS, HOUR_MS, getUserPath } from '@seaglass/domain/core';

import { START_AT, createAppointmentScenario } from '../../test-support/appointment-scenario';
import { runOverlapping } from '../../test-support/run-overlapping';
import { createTestBackend } from '../../test-support/test-backend';
import { cancelAppointment } from '../appointment/answer-appointment';
import { generateSlots, saveAvailability, syncExpertSlots } from '.';

const backend = createTestBackend();
const thursdays = { ...EMPTY_AVAILABILITY, weeklyBlocks: [{ weekday: 4, localTime: '14:30' }] };
let scenario;
let firstSlot;

const listSlots = () =>
  backend.listDocuments(COLLECTIONS.availabilitySlots) as Promise<AvailabilitySlot[]>;

beforeEach(async () => {
  scenario = await createAppointmentScenario(backend);
  await backend.call(saveAvailability, scenario.expert, thursdays);
  [firstSlot] = await listSlots();
});

describe('saveAvailability', () => {
  it('creates the slots of eight weeks', async () => {
    expect(await listSlots()).toHaveLength(8);
    expect(firstSlot).toMatchObject({ startAt: START_AT, booked: false });
  });

  it('keeps only the booked slot when the hours are removed', async () => {
    await scenario.book(firstSlot);
    await backend.call(saveAvailability, scenario.expert, EMPTY_AVAILABILITY);
    expect(await listSlots()).toMatchObject([{ id: firstSlot.id, booked: true }]);
  });

  it('does not reopen a removed slot when its appointment is cancelled', async () => {
    const appointmentId = await scenario.book(firstSlot);
    await backend.call(saveAvailability, scenario.expert, EMPTY_AVAILABILITY);
    await backend.call(cancelAppointment, scenario.expert, { appointmentId, note: null });
    await expect(scenario.book(firstSlot)).rejects.toMatchObject({ reason: 'slot_unavailable' });
  });

  it('refuses a patient', async () => {
    await expect(backend.call(saveAvailability, scenario.patient, thursdays)).rejects.toMatchObject(
      {
        reason: 'permission_denied',
      }
    );
  });
});

describe('syncExpertSlots', () => {
  it("moves the open slots with the expert's time zone", async () => {
    const expert = { ...scenario.expert, timezone: 'America/Chicago' };
    await backend.write(getUserPath(expert.id), expert, syncExpertSlots);
    expect((await listSlots())[0]).toMatchObject({ startAt: START_AT + HOUR_MS });
  });
});

describe('generateSlots', () => {
  it('leaves the slots unchanged when it runs again', async () => {
    await scenario.book(firstSlot);
    const expectedSlots = await listSlots();
    await generateSlots.run(backend.context);
    expect(await listSlots()).toEqual(expectedSlots);
  });

  it("catches up once when two runs overlap after a week's outage", async () => {
    backend.context.clock.advanceTime(7 * DAY_MS);
    await runOverlapping(backend.context, generateSlots.run);
    const slots = await listSlots();
    expect(slots).toHaveLength(8);
    expect(slots[0]).toMatchObject({ startAt: START_AT + 7 * DAY_MS });
  });
});
