import { DAY_MS, groupBy } from '../core';
import { addDays, getLocalDate, getLocalTime, getTimestamp, listDates } from '../time';
import {
  type ReminderData,
  type ReminderNotification,
  createReminderNotification,
} from './reminder-notification';

export const PLANNED_DAY_COUNT = 14;

/** Reminders continue for at least this long while the app stays closed. */
const GUARANTEED_DURATION_MS = 8 * DAY_MS;

export interface Occurrence {
  data: ReminderData;
  fireAt: number;
}

/** The occurrences that one daily trigger would replace. */
interface Series {
  data: ReminderData;
  deviceTime: string;
  fireTimes: number[];
}

export interface TriggerOptions {
  deviceTimezone: string;
  now: number;
  maxCount: number;
}

function listSeries(occurrences: Occurrence[], { deviceTimezone, now }: TriggerOptions): Series[] {
  const plannedOccurrences = occurrences
    .filter(({ fireAt }) => fireAt > now && fireAt <= now + PLANNED_DAY_COUNT * DAY_MS)
    .map((item) => ({ ...item, deviceTime: getLocalTime(item.fireAt, deviceTimezone) }));
  const groups = groupBy(plannedOccurrences, ({ data, deviceTime }) =>
    [data.link, data.localTime, deviceTime].join()
  );
  return [...groups.values()].flatMap((group) => {
    const fireTimes = [...new Set(group.map(({ fireAt }) => fireAt))];
    return group.slice(0, 1).map(({ data, deviceTime }) => ({ data, deviceTime, fireTimes }));
  });
}

function isDaily({ deviceTime, fireTimes }: Series, options: TriggerOptions): boolean {
  const { deviceTimezone, now } = options;
  const today = getLocalDate(now, deviceTimezone);
  return listDates(today, addDays(today, PLANNED_DAY_COUNT - 1))
    .map((localDate) => getTimestamp(localDate, deviceTime, deviceTimezone))
    .every((fireAt) => fireAt <= now || fireTimes.includes(fireAt));
}

/**
 * A daily trigger counts once and never runs out, but it cannot skip a day. It is used for a series
 * without gaps, and for the densest others when their dated triggers would not fit in `maxCount`.
 */
export function chooseTriggers(
  occurrences: Occurrence[],
  options: TriggerOptions
): ReminderNotification[] {
  const { now, maxCount } = options;
  const countGuaranteed = ({ fireTimes }: Series): number =>
    fireTimes.filter((fireAt) => fireAt <= now + GUARANTEED_DURATION_MS).length;

  const allSeries = listSeries(occurrences, options);
  const dailySeries = allSeries.filter((series) => isDaily(series, options));
  const datedSeries = allSeries
    .filter((series) => !dailySeries.includes(series))
    .sort((first, second) => countGuaranteed(second) - countGuaranteed(first));
  const countRequired = (): number =>
    datedSeries.reduce((count, series) => count + countGuaranteed(series), dailySeries.length);
  while (datedSeries.length > 0 && countRequired() > maxCount) {
    dailySeries.push(...datedSeries.splice(0, 1));
  }

  const dailyNotifications = dailySeries.map(({ data, deviceTime }) =>
    createReminderNotification(data, { type: 'daily', deviceTime })
  );
  const datedNotifications = datedSeries
    .flatMap(({ data, fireTimes }) => fireTimes.map((fireAt) => ({ data, fireAt })))
    .sort((first, second) => first.fireAt - second.fireAt)
    .map(({ data, fireAt }) => createReminderNotification(data, { type: 'date', fireAt }));
  return [...dailyNotifications, ...datedNotifications].slice(0, maxCount);
}
