import { formatDate, getLocalDate } from '../time';
import type { IssuedInvitation } from './invitation-contracts';

/** Plain text throughout. Whoever renders it must not interpret any of it as markup. */
export interface InvitationLetter {
  sender: string;
  heading: string;
  introduction: string[];
  steps: string[];
  code: string;
  notes: string[];
}

export interface LetterSettings {
  clinicName: string;
  portalUrl: string;
  timezone: string;
  crisisLine: { name: string; phoneNumber: string; emergencyNumber: string };
}

/** A letter can be seen by others, so it holds no date of birth and nothing about care. */
export function createInvitationLetter(
  { role, displayName, email, code, expiresAt }: IssuedInvitation,
  { clinicName, portalUrl, timezone, crisisLine }: LetterSettings
): InvitationLetter {
  const isPatient = role === 'patient';
  const expiryDate = formatDate(getLocalDate(expiresAt, timezone), 'full');
  const patientNote = `Seaglass is not an emergency service. In a crisis, call ${crisisLine.name} on ${crisisLine.phoneNumber}, or ${crisisLine.emergencyNumber}.`;
  return {
    sender: clinicName,
    heading: 'Your invitation to Seaglass',
    introduction: [
      `Dear ${displayName},`,
      isPatient
        ? 'We would like to invite you to Seaglass, an app for keeping in touch with us between visits.'
        : 'You are invited to the Seaglass staff portal.',
    ],
    steps: [
      isPatient ? 'Install Seaglass on your phone and open it.' : `Open ${portalUrl}.`,
      `Enter your email address, ${email}, and the invitation code below.`,
      'We will email you six digits. Enter them to finish signing in.',
    ],
    code,
    notes: [
      `The code works once, only with this email address, and expires on ${expiryDate}. If the address is wrong or the code has expired, ask us for a new one.`,
      ...(isPatient ? [patientNote] : []),
    ],
  };
}
