import { addDays } from '../time';
import type { Availability, TimeOff } from './availability';

export interface Block {
  localDate: string;
  localTime: string;
}

export type BlockState = 'weekly' | 'one_off' | 'closed' | 'time_off';

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(localDate: string): number {
  return new Date(localDate).getUTCDay() || 7;
}

export function getWeekStartDate(localDate: string): string {
  return addDays(localDate, 1 - getWeekday(localDate));
}

export function isDateInPeriod(localDate: string, period: TimeOff | null): boolean {
  return period !== null && period.startDate <= localDate && localDate <= period.endDate;
}

export function hasWeeklyBlock({ weeklyBlocks }: Availability, block: Block): boolean {
  const weekday = getWeekday(block.localDate);
  return weeklyBlocks.some(
    (item) => item.weekday === weekday && item.localTime === block.localTime
  );
}

function isSameBlock(first: Block, second: Block): boolean {
  return first.localDate === second.localDate && first.localTime === second.localTime;
}

export function getBlockState(availability: Availability, block: Block): BlockState {
  if (availability.timeOff.some((period) => isDateInPeriod(block.localDate, period))) {
    return 'time_off';
  }
  const dateBlock = availability.dateBlocks.find((item) => isSameBlock(item, block));
  if (hasWeeklyBlock(availability, block)) {
    return dateBlock?.isOpen === false ? 'time_off' : 'weekly';
  }
  return dateBlock?.isOpen ? 'one_off' : 'closed';
}

export function isBlockOpen(availability: Availability, block: Block): boolean {
  return ['weekly', 'one_off'].includes(getBlockState(availability, block));
}

/** Opens or closes `block` on its weekday in every week. */
export function setWeeklyBlock(
  availability: Availability,
  { localDate, localTime }: Block,
  isOpen: boolean
): Availability {
  const weekday = getWeekday(localDate);
  const otherBlocks = availability.weeklyBlocks.filter(
    (item) => item.weekday !== weekday || item.localTime !== localTime
  );
  return {
    ...availability,
    weeklyBlocks: isOpen ? [...otherBlocks, { weekday, localTime }] : otherBlocks,
  };
}

/** Opens or closes `block` on its date only. A date block is kept only if it changes something. */
export function setDateBlock(
  availability: Availability,
  block: Block,
  isOpen: boolean
): Availability {
  const otherBlocks = availability.dateBlocks.filter((item) => !isSameBlock(item, block));
  const isException = isOpen !== hasWeeklyBlock(availability, block);
  return {
    ...availability,
    dateBlocks: isException ? [...otherBlocks, { ...block, isOpen }] : otherBlocks,
  };
}

export function removePastEntries(availability: Availability, today: string): Availability {
  return {
    weeklyBlocks: availability.weeklyBlocks,
    dateBlocks: availability.dateBlocks.filter((block) => block.localDate >= today),
    timeOff: availability.timeOff.filter((period) => period.endDate >= today),
  };
}
