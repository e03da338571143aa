import { QUESTIONNAIRE_CREDIT, type QuestionnaireResponse } from '@seaglass/domain/questionnaire';
import { formatDate } from '@seaglass/domain/time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PatientScreen } from '@/components/layout/PatientScreen';
import { useGoBack } from '@/components/layout/use-go-back';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';
import { useExpertName } from '@/hooks/use-patient';
import { DeliveryBanner } from './DeliveryBanner';
import { QUESTIONNAIRE_COPY } from './questionnaire-copy';
import { ScoreCard } from './ScoreCard';

interface QuestionnaireResultProps {
  response: QuestionnaireResponse;
  nextDueDate: string;
}

export function QuestionnaireResult({
  response,
  nextDueDate,
}: QuestionnaireResultProps): ReactNode {
  const { formatDateTime } = useLocalTime();
  const expertName = useExpertName();
  const goBack = useGoBack();
  return (
    <PatientScreen
      title={QUESTIONNAIRE_COPY[response.type].title}
      footer={<Button label="Done" onPress={goBack} />}>
      <View className="items-center gap-1 py-3">
        <IconTile icon="checkmark-done" tone="primary" size={64} isRound />
        <Text variant="title" headingLevel={2} className="pt-2 text-center">
          Thank you for checking in
        </Text>
        <Text variant="label" tone="muted">
          {formatDateTime(response.submittedAt)}
        </Text>
      </View>
      <DeliveryBanner isReceived={response.receivedAt !== null} />
      <ScoreCard response={response} />
      <ListGroup>
        <ListRow
          icon="chatbubbles-outline"
          title="A score is not a diagnosis"
          subtitle={`You’ll discuss these results with ${expertName ?? 'your expert'}.`}
        />
        <ListRow
          icon="calendar-outline"
          tone="info"
          title={`Next due on ${formatDate(nextDueDate, 'long')}`}
          subtitle="See all your check-ins"
          onPress={() => router.navigate('/questionnaires')}
        />
      </ListGroup>
      <Text variant="caption" weight="normal" tone="muted" className="text-center">
        {QUESTIONNAIRE_CREDIT}
      </Text>
    </PatientScreen>
  );
}
