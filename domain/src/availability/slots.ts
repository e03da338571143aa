import { COLLECTIONS, groupBy } from '../core';
import { addDays, getLocalDate, getLocalTime, getTimestamp, listDates } from '../time';
import type { User } from '../user';
import {
  type Availability,
  type AvailabilitySlot,
  BLOCK_TIMES,
  BOOKING_DAY_COUNT,
  SLOT_DURATION_MS,
} from './availability';
import { isBlockOpen, isDateInPeriod } from './blocks';

export type SlotOwner = Pick<User, 'id' | 'status' | 'timezone' | 'absence'>;

export function getSlotPath(slotId: string): string {
  return `${COLLECTIONS.availabilitySlots}/${slotId}`;
}

export function getSchedulePath(expertId: string): string {
  return `${COLLECTIONS.availabilitySchedules}/${expertId}`;
}

export function createSlot(expertId: string, startAt: number): AvailabilitySlot {
  const endAt = startAt + SLOT_DURATION_MS;
  return { id: `${expertId}_${startAt}`, expertId, startAt, endAt, booked: false, isOffered: true };
}

export function isSlotOpen(slot: AvailabilitySlot, now: number): boolean {
  return slot.isOffered && !slot.booked && slot.startAt > now;
}

export function doSlotsOverlap(firstStartAt: number, secondStartAt: number): boolean {
  return Math.abs(firstStartAt - secondStartAt) < SLOT_DURATION_MS;
}

export function isExpertAvailable(expert: SlotOwner, localDate: string): boolean {
  return expert.status === 'active' && !isDateInPeriod(localDate, expert.absence);
}

export function getLastBookingDate(today: string): string {
  return addDays(today, BOOKING_DAY_COUNT - 1);
}

/** A time that a clock change skips has no slot, and a time that occurs twice has one. */
export function listScheduledSlots(
  expert: SlotOwner,
  availability: Availability,
  now: number
): AvailabilitySlot[] {
  const today = getLocalDate(now, expert.timezone);
  return listDates(today, getLastBookingDate(today))
    .filter((localDate) => isExpertAvailable(expert, localDate))
    .flatMap((localDate) => BLOCK_TIMES.map((localTime) => ({ localDate, localTime })))
    .filter((block) => isBlockOpen(availability, block))
    .flatMap(({ localDate, localTime }) => {
      const startAt = getTimestamp(localDate, localTime, expert.timezone);
      const isSkippedTime = getLocalTime(startAt, expert.timezone) !== localTime;
      return startAt > now && !isSkippedTime ? [createSlot(expert.id, startAt)] : [];
    });
}

export interface SlotChanges {
  slotsToSave: AvailabilitySlot[];
  slotsToDelete: AvailabilitySlot[];
}

/** The writes that turn `storedSlots` into `scheduledSlots` while keeping every booked slot. */
export function getSlotChanges(
  storedSlots: AvailabilitySlot[],
  scheduledSlots: AvailabilitySlot[]
): SlotChanges {
  const bookedSlots = storedSlots.filter((slot) => slot.booked);
  const scheduledIds = new Set(scheduledSlots.map((slot) => slot.id));
  // A change of time zone can shift the blocks by 15 minutes against a booked slot.
  const openSlots = scheduledSlots.filter(
    (slot) => !bookedSlots.some((booked) => doSlotsOverlap(booked.startAt, slot.startAt))
  );
  const openIds = new Set(openSlots.map((slot) => slot.id));
  const offeredIds = new Set(storedSlots.filter((slot) => slot.isOffered).map((slot) => slot.id));

  return {
    slotsToSave: [
      ...openSlots.filter((slot) => !offeredIds.has(slot.id)),
      ...bookedSlots
        .filter((slot) => slot.isOffered !== scheduledIds.has(slot.id))
        .map((slot) => ({ ...slot, isOffered: !slot.isOffered })),
    ],
    slotsToDelete: storedSlots.filter((slot) => !slot.booked && !openIds.has(slot.id)),
  };
}

export interface SlotDay {
  localDate: string;
  /** Empty when the day is fully booked. */
  openSlots: AvailabilitySlot[];
}

/** Groups the future slots by their date in the viewer's `timezone`, the earliest first. */
export function listSlotDays(slots: AvailabilitySlot[], timezone: string, now: number): SlotDay[] {
  const futureSlots = slots
    .filter((slot) => slot.isOffered && slot.startAt > now)
    .sort((first, second) => first.startAt - second.startAt);
  const slotsByDate = groupBy(futureSlots, (slot) => getLocalDate(slot.startAt, timezone));
  return [...slotsByDate].map(([localDate, daySlots]) => ({
    localDate,
    openSlots: daySlots.filter((slot) => isSlotOpen(slot, now)),
  }));
}
