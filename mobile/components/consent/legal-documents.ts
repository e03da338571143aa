import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/tones';

export interface LegalDocument {
  /** The ConsentRecord field that accepting the document sets. */
  field: 'privacyAccepted' | 'termsAccepted' | 'disclaimerAccepted';
  title: string;
  icon: IconName;
  tone: Tone;
  summary: string;
  sections: { heading: string; text: string }[];
  checkboxLabel: string;
}

// A change of meaning in any text below needs a new `consentVersion` in the clinic's configuration.

function createPrivacyNotice(clinicName: string): LegalDocument {
  return {
    field: 'privacyAccepted',
    title: 'Privacy notice',
    icon: 'lock-closed-outline',
    tone: 'primary',
    summary: `Your expert at ${clinicName} sees your moods, check-ins and doses. Your Vent Zone and companion chat are never shown to them. Your data is used only to run this app.`,
    checkboxLabel: 'I accept the privacy notice',
    sections: [
      {
        heading: 'Who holds your data',
        text: `${clinicName} is responsible for your data in Seaglass. It is stored for the clinic on Google’s Firebase service. It is not sold, and it is not used for advertising or research.`,
      },
      {
        heading: 'What we keep',
        text: 'Your name, email address, date of birth and time zone. Your pronouns, phone number and emergency contact, if they are added. Whatever you record here: moods, check-ins, doses, visits, messages, Vent Zone entries, companion chats, your safety plan and your points.',
      },
      {
        heading: 'What your expert sees',
        text: 'Your profile, your moods with their tags and notes, your check-in answers, doses, visits and messages. Some answers, or three low days in a row, send your expert an alert. They see your safety plan and health data only while you choose to share them. An expert who covers for yours, or takes over your care, sees the same.',
      },
      {
        heading: 'What clinic administrators see',
        text: 'Your profile, your visits, who your expert is, and whether an alert is still waiting for an answer. They never see your moods, scores, medications or messages. Seaglass records when staff open or change your record, and you can read that list.',
      },
      {
        heading: 'What stays private',
        text: 'Nobody at the clinic can read your Vent Zone or companion chat in Seaglass. The companion is optional and asks you first, because what you write to it is sent to the AI service that the clinic has chosen.',
      },
      {
        heading: 'How it is protected',
        text: 'Your data is encrypted on its way, on the server and on your phone. Vent Zone entries and chats are also encrypted with a key of your own. The server keeps that key locked so that a new phone can recover them, which means this is not end-to-end encryption. Notifications, emails and crash reports hold no health details. Video visits are not recorded.',
      },
      {
        heading: 'Your choices',
        text: `In Settings you can edit your profile, export your data, stop sharing health data or delete your account. After you delete it, your data is gone within 30 days, backups included. For any question or complaint, contact ${clinicName}.`,
      },
    ],
  };
}

function createTermsOfUse(clinicName: string): LegalDocument {
  return {
    field: 'termsAccepted',
    title: 'Terms of use',
    icon: 'document-text-outline',
    tone: 'info',
    summary: `Seaglass is a free app for patients of ${clinicName}. Your account is for you alone, and you can leave at any time.`,
    checkboxLabel: 'I accept the terms of use',
    sections: [
      {
        heading: 'Who can use Seaglass',
        text: `Patients whom ${clinicName} has invited. The clinic can close your account when your follow-up ends.`,
      },
      {
        heading: 'Your account',
        text: 'Anyone who can read your email can sign in as you, so keep it safe and never share a sign-in code. Use only your own account, and be respectful in messages and visits.',
      },
      {
        heading: 'What you write',
        text: 'It remains yours. You allow the clinic to store and show it as the privacy notice describes, and for nothing else.',
      },
      {
        heading: 'Points',
        text: 'Points are a small encouragement. They have no money value and do not affect your care.',
      },
      {
        heading: 'When things go wrong',
        text: 'The app can be unavailable, and reminders can be late or missing, so do not rely on them alone. What you add while offline reaches your expert only once you are connected again.',
      },
      {
        heading: 'Changes',
        text: 'If these texts change, we ask you to read and accept them again before you go on.',
      },
    ],
  };
}

function createDisclaimer(clinicName: string): LegalDocument {
  return {
    field: 'disclaimerAccepted',
    title: 'Not clinical care',
    icon: 'heart-outline',
    tone: 'violet',
    summary:
      'Seaglass supports you between visits. It does not diagnose or treat, and nobody watches it around the clock. In a crisis, tap Crisis help.',
    checkboxLabel: 'I understand that this is not clinical care or an emergency service',
    sections: [
      {
        heading: 'A wellbeing app',
        text: `Seaglass is not clinical care, a diagnostic tool or a medical device. It does not replace your care at ${clinicName}. A check-in score is something to talk about with your expert, not a diagnosis.`,
      },
      {
        heading: 'Not for emergencies',
        text: `Your expert may not see an answer, an alert or a message right away. If you are in danger, call the emergency number or the crisis line. Crisis help is at the top of every screen and works without internet. Seaglass and ${clinicName} are not responsible for the outcome of a crisis.`,
      },
      {
        heading: 'Medications',
        text: 'Your list is a reminder, not a medical record or a prescription, and it has no link to a pharmacy. Ask your expert before you change how you take anything.',
      },
      {
        heading: 'The companion',
        text: 'The companion is an AI, not a person or a clinician. It can be wrong, and it cannot contact anyone for you.',
      },
    ],
  };
}

export function listLegalDocuments(clinicName: string): LegalDocument[] {
  return [
    createPrivacyNotice(clinicName),
    createTermsOfUse(clinicName),
    createDisclaimer(clinicName),
  ];
}
