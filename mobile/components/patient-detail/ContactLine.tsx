import type { Patient } from '@seaglass/domain/patient';
import type { ReactNode } from 'react';
import { Text, type TextTone } from '@/components/ui/Text';

function PhoneLink({ phone }: { phone: string }): ReactNode {
  return (
    <a href={`tel:${phone.replace(/[^\d+]/g, '')}`} className="whitespace-nowrap underline">
      {phone}
    </a>
  );
}

interface ContactLineProps {
  patient: Patient;
  tone?: TextTone;
}

export function ContactLine({ patient, tone }: ContactLineProps): ReactNode {
  const { phone, emergencyContact } = patient;
  return (
    <Text variant="label" tone={tone}>
      {phone ? (
        <>
          Phone <PhoneLink phone={phone} />
        </>
      ) : (
        'No phone number'
      )}
      {' · '}
      {emergencyContact ? (
        <>
          emergency contact <bdi>{emergencyContact.name}</bdi>,{' '}
          <PhoneLink phone={emergencyContact.phone} />
        </>
      ) : (
        'no emergency contact'
      )}
    </Text>
  );
}
