import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useExpertName } from '@/hooks/use-patient';

/** Says plainly whether the answers have reached the server. */
export function DeliveryBanner({ isReceived }: { isReceived: boolean }): ReactNode {
  const recipient = useExpertName() ?? 'Your clinic';
  if (isReceived) {
    return (
      <Banner
        tone="info"
        icon="checkmark-circle"
        message={`${recipient} has received your answers, but may not see them right away.`}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      message={`${recipient} has not received your answers yet. They can be sent only while you're online with Seaglass open.`}
    />
  );
}
