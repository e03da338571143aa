import type { Appointment } from '@seaglass/domain/appointment';
import {
  type Availability,
  BLOCK_TIMES,
  type Block,
  type BlockState,
  getBlockState,
  getLastBookingDate,
  hasWeeklyBlock,
  isBlockOpen,
  isDateInPeriod,
} from '@seaglass/domain/availability';
import { getLocalDate, getLocalTime } from '@seaglass/domain/time';
import type { Absence } from '@seaglass/domain/user';

const DEFAULT_TIMES = ['08:00', '17:30'];

export interface CalendarCell {
  state: BlockState | 'booked' | 'unavailable';
  isOpen: boolean;
  isEditable: boolean;
  patientName?: string;
}

export interface BookedBlock extends Block {
  appointment: Appointment;
}

export interface DateCellSources {
  availability: Availability;
  bookedBlocks: BookedBlock[];
  absence: Absence | null;
  /** The current local date and time. */
  currentBlock: Block;
}

export function getBlockAt(timestamp: number, timezone: string): Block {
  const localTime = getLocalTime(timestamp, timezone);
  return {
    localDate: getLocalDate(timestamp, timezone),
    localTime: `${localTime.slice(0, 3)}${localTime.slice(3) < '30' ? '00' : '30'}`,
  };
}

function getBlockKey({ localDate, localTime }: Block): string {
  return `${localDate} ${localTime}`;
}

export function getWeeklyCell(availability: Availability, block: Block): CalendarCell {
  const isOpen = hasWeeklyBlock(availability, block);
  return { state: isOpen ? 'weekly' : 'closed', isOpen, isEditable: true };
}

export function getDateCell(sources: DateCellSources, block: Block): CalendarCell {
  const { availability, bookedBlocks, absence, currentBlock } = sources;
  const key = getBlockKey(block);
  const lockedCell = { isOpen: false, isEditable: false };
  const patientName = bookedBlocks.find((item) => getBlockKey(item) === key)?.appointment
    .patientName;
  if (patientName) return { ...lockedCell, state: 'booked', patientName };
  if (
    key <= getBlockKey(currentBlock) ||
    block.localDate > getLastBookingDate(currentBlock.localDate)
  ) {
    return { ...lockedCell, state: 'unavailable' };
  }
  if (
    [...availability.timeOff, absence].some((period) => isDateInPeriod(block.localDate, period))
  ) {
    return { ...lockedCell, state: 'time_off' };
  }
  const isOpen = isBlockOpen(availability, block);
  return { state: getBlockState(availability, block), isOpen, isEditable: true };
}

/** The usual office hours, extended to include each of `blocks`. */
export function listVisibleTimes(blocks: { localTime: string }[]): string[] {
  const times = [...DEFAULT_TIMES, ...blocks.map((block) => block.localTime)];
  const indexes = times.map((time) => BLOCK_TIMES.indexOf(time));
  return BLOCK_TIMES.slice(Math.min(...indexes), Math.max(...indexes) + 1);
}
