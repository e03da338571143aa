import type { ReactNode } from 'react';
import { usePatientStores } from '@/hooks/use-patient';
import { PHONE_PUSH_COPY } from './push-copy';
import { PushOptInCard } from './PushOptInCard';

export function PhonePushCard(): ReactNode {
  return <PushOptInCard push={usePatientStores().notification.push} copy={PHONE_PUSH_COPY} />;
}
