import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Illustration } from '@/components/ui/Illustration';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLiveData } from '@/hooks/use-live-data';
import { usePatientStores } from '@/hooks/use-patient';
import { HEALTH_CONSENT_POINTS } from './health-privacy-notice';
import { HealthNoticeRow } from './HealthNoticeRow';

export function HealthConsentView({ onDelete }: { onDelete: () => void }): ReactNode {
  const hasSamples = useLiveData(usePatientStores().health.hasSamples).data;
  return (
    <>
      {hasSamples ? (
        <Banner
          icon="eye-off-outline"
          message="Your earlier health data is kept, and only you can see it. If you agree again, your expert sees it too."
          action={{ label: 'Delete it', onPress: onDelete }}
        />
      ) : (
        <View className="items-center">
          <Illustration name="health" />
        </View>
      )}
      <Text variant="title" headingLevel={2} className="text-center">
        See sleep and activity beside your mood
      </Text>
      <ListGroup>
        {HEALTH_CONSENT_POINTS.map((point) => (
          <ListRow key={point.title} {...point} />
        ))}
        <HealthNoticeRow />
      </ListGroup>
    </>
  );
}
