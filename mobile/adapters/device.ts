import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';

export interface Device {
  getTimezone(): string;
  uses24HourClock(): boolean;
  createId(): string;
}

export const device: Device = {
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
  createId: () => randomUUID(),
};
