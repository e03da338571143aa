import fc from 'fast-check';

import { DAY_MS } from '../core';
import { getLocalTime } from '../time';
import { BLOCK_TIMES, EMPTY_AVAILABILITY, availabilitySchema } from './availability';
import { getBlockState, getWeekStartDate, setDateBlock, setWeeklyBlock } from './blocks';
import { createSlot, getSlotChanges, listScheduledSlots, listSlotDays } from './slots';

const expert = { id: 'e1', status: 'active', timezone: 'America/New_York', absence: null } as const;
const now = Date.parse('2027-02-10T12:00:00Z');
const tuesday = { localDate: '2027-03-16', localTime: '10:00' };
const tuesdays = setWeeklyBlock(EMPTY_AVAILABILITY, tuesday, true);

function listStartTimes(availability, owner = {}, time = now) {
  return listScheduledSlots({ ...expert, ...owner }, availability, time).map((slot) =>
    new Date(slot.startAt).toISOString().slice(0, 16)
  );
}

function openDateBlocks(localDate, localTimes) {
  const dateBlocks = localTimes.map((localTime) => ({ localDate, localTime, isOpen: true }));
  return { ...EMPTY_AVAILABILITY, dateBlocks };
}

function expectNoOverlap(slots) {
  const sorted = [...slots].sort((first, second) => first.startAt - second.startAt);
  expect(sorted.slice(1).filter((slot, index) => slot.startAt < sorted[index].endAt)).toEqual([]);
}

describe('listScheduledSlots', () => {
  it('E21: keeps 10:00 New York time across the clock change', () => {
    expect(listStartTimes(tuesdays).slice(3, 5)).toEqual(['2027-03-09T15:00', '2027-03-16T14:00']);
  });

  it('covers eight weeks', () => {
    expect(listStartTimes(tuesdays)).toHaveLength(8);
  });

  it('has no slot at a time that the clock change skips', () => {
    const availability = openDateBlocks('2027-03-14', ['02:00', '02:30', '03:00']);
    expect(listStartTimes(availability)).toEqual(['2027-03-14T07:00']);
  });

  it('has one slot at a time that occurs twice', () => {
    const availability = openDateBlocks('2027-11-07', ['01:30']);
    expect(listStartTimes(availability, {}, Date.parse('2027-11-01'))).toEqual([
      '2027-11-07T05:30',
    ]);
  });

  it.each([
    ['a closed block', setDateBlock(tuesdays, tuesday, false), {}],
    [
      'time off',
      { ...tuesdays, timeOff: [{ startDate: '2027-03-15', endDate: '2027-03-16' }] },
      {},
    ],
    ['an absence', tuesdays, { absence: { startDate: '2027-03-16', endDate: '2027-03-17' } }],
  ])('omits the slot in %s', (_name, availability, owner) => {
    const expectedTimes = listStartTimes(tuesdays).filter((time) => time !== '2027-03-16T14:00');
    expect(listStartTimes(availability, owner)).toEqual(expectedTimes);
  });

  it('has no slot for a deactivated expert', () => {
    expect(listStartTimes(tuesdays, { status: 'inactive' })).toEqual([]);
  });
});

describe('slot properties', () => {
  const timezone = fc.constantFrom(
    'America/New_York',
    'Europe/Berlin',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Asia/Kathmandu',
    'Pacific/Chatham'
  );
  // Clocks change in the first hours of a Sunday, and these periods include every change of 2027.
  const startTime = fc.constantFrom('2027-03-01', '2027-08-30', '2027-10-01').map(Date.parse);
  const availability = fc.subarray(BLOCK_TIMES.slice(0, 10), { minLength: 6 }).map((times) => ({
    ...EMPTY_AVAILABILITY,
    weeklyBlocks: times.map((localTime) => ({ weekday: 7, localTime })),
  }));
  const options = { seed: 5, numRuns: 60 };

  it('never overlaps two slots across clock changes', () => {
    const property = fc.property(timezone, startTime, availability, (zone, time, schedule) => {
      expectNoOverlap(listScheduledSlots({ ...expert, timezone: zone }, schedule, time));
    });
    fc.assert(property, options);
  });

  it('starts every slot at a local time of the schedule', () => {
    const property = fc.property(timezone, startTime, availability, (zone, time, schedule) => {
      const slots = listScheduledSlots({ ...expert, timezone: zone }, schedule, time);
      const localTimes = new Set(slots.map((slot) => getLocalTime(slot.startAt, zone)));
      expect(localTimes).toEqual(new Set(schedule.weeklyBlocks.map((block) => block.localTime)));
    });
    fc.assert(property, options);
  });

  it('keeps booked slots without overlap when the time zone changes', () => {
    const property = fc.property(timezone, timezone, availability, (oldZone, zone, schedule) => {
      const storedSlots = listScheduledSlots({ ...expert, timezone: oldZone }, schedule, now).map(
        (slot, index) => ({ ...slot, booked: index % 3 === 0 })
      );
      const scheduledSlots = listScheduledSlots({ ...expert, timezone: zone }, schedule, now);
      const { slotsToSave, slotsToDelete } = getSlotChanges(storedSlots, scheduledSlots);
      const slots = new Map([...storedSlots, ...slotsToSave].map((slot) => [slot.id, slot]));
      slotsToDelete.forEach((slot) => slots.delete(slot.id));

      expectNoOverlap(slots.values());
      expect(storedSlots.filter((slot) => slot.booked && !slots.get(slot.id)?.booked)).toEqual([]);
    });
    fc.assert(property, options);
  });
});

describe('blocks', () => {
  it('marks a block that is open on one date as one-off', () => {
    expect(getBlockState(setDateBlock(EMPTY_AVAILABILITY, tuesday, true), tuesday)).toBe('one_off');
  });

  it('drops the exception when a closed weekly block reopens', () => {
    expect(setDateBlock(setDateBlock(tuesdays, tuesday, false), tuesday, true)).toEqual(tuesdays);
  });

  it('starts the week of a Sunday on the Monday before', () => {
    expect(getWeekStartDate('2027-01-17')).toBe('2027-01-11');
  });

  it('refuses a block that is not on the half hour', () => {
    const weeklyBlocks = [{ weekday: 1, localTime: '09:15' }];
    expect(availabilitySchema.safeParse({ ...tuesdays, weeklyBlocks }).success).toBe(false);
  });
});

describe('listSlotDays', () => {
  it("groups slots by the viewer's date", () => {
    const slot = createSlot('e1', Date.parse('2027-02-12T02:00:00Z'));
    expect(listSlotDays([slot], 'America/Los_Angeles', now)[0]?.localDate).toBe('2027-02-11');
  });

  it('lists a fully booked day without open slots', () => {
    const slot = { ...createSlot('e1', now + DAY_MS), booked: true };
    expect(listSlotDays([slot], 'UTC', now)).toEqual([{ localDate: '2027-02-11', openSlots: [] }]);
  });
});
