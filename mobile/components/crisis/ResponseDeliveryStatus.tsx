import type { ReactNode } from 'react';
import { DeliveryBanner } from '@/components/questionnaire/DeliveryBanner';
import { useLatestResponse } from '@/hooks/use-questionnaire-responses';

export function ResponseDeliveryStatus({ responseId }: { responseId: string }): ReactNode {
  const response = useLatestResponse('PHQ9').data;
  return (
    <DeliveryBanner isReceived={response?.id === responseId && response.receivedAt !== null} />
  );
}
