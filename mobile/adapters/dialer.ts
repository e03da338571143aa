import { openURL } from 'expo-linking';

/** Both methods reject when the device has no app for the action. */
export interface Dialer {
  openCall(phoneNumber: string): Promise<void>;
  openTextMessage(phoneNumber: string): Promise<void>;
}

async function openPhoneUrl(scheme: 'tel' | 'sms', phoneNumber: string): Promise<void> {
  await openURL(`${scheme}:${phoneNumber.replace(/[^\d+]/g, '')}`);
}

export const dialer: Dialer = {
  openCall: (phoneNumber) => openPhoneUrl('tel', phoneNumber),
  openTextMessage: (phoneNumber) => openPhoneUrl('sms', phoneNumber),
};
