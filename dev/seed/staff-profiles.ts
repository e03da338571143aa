import { buildUser } from '../builders/accounts';

export const admin = buildUser('admin', {
  id: 'rosa-lindqvist',
  displayName: 'Rosa Lindqvist',
  email: 'rosa@harborlane.example',
});

export const primaryExpert = buildUser('expert', {
  id: 'ada-okafor',
  displayName: 'Dr. Ada Okafor',
  email: 'ada@harborlane.example',
});

export const secondExpert = buildUser('expert', {
  id: 'ben-halloran',
  displayName: 'Dr. Ben Halloran',
  email: 'ben@harborlane.example',
  licenceNumber: 'PSY-31877',
});
