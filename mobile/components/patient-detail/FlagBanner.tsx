import type { Patient } from '@seaglass/domain/patient';
import type { QuestionnaireResponse } from '@seaglass/domain/questionnaire';
import type { RiskFlag } from '@seaglass/domain/risk-flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SharedSafetyPlanButton } from '@/components/safety-plan/SharedSafetyPlanButton';
import { Button } from '@/components/ui/Button';
import { joinClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONE_STYLES } from '@/constants/tones';
import { ContactLine } from './ContactLine';
import { useFlagFacts } from './use-flag-facts';

interface FlagBannerProps {
  flag: RiskFlag;
  patient: Patient;
  response?: QuestionnaireResponse;
  onAcknowledge: () => void;
}

export function FlagBanner({ flag, patient, response, onAcknowledge }: FlagBannerProps): ReactNode {
  const facts = useFlagFacts(flag, patient.timezone, response);
  const isItem9 = flag.source === 'phq9_item9';
  const tone = isItem9 ? 'danger' : 'warning';
  return (
    <View
      className={joinClassNames(
        'flex-row flex-wrap items-center justify-end gap-3 rounded-card px-4 py-3.5',
        TONE_STYLES[tone].backgroundClassName
      )}>
      <View role="alert" className="shrink grow basis-96 flex-row items-center gap-3">
        <Icon name={isItem9 ? 'alert-circle' : 'flag'} size={28} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" tone={tone}>
            {flag.detail}
          </Text>
          <Text variant="label" tone={tone}>
            {facts}
          </Text>
          <ContactLine patient={patient} tone={tone} />
        </View>
      </View>
      <SharedSafetyPlanButton patient={patient} variant="dangerSurface" />
      <Button
        label="Acknowledge"
        accessibilityLabel={`Acknowledge: ${flag.detail}`}
        variant={isItem9 ? 'danger' : 'dangerSurface'}
        isCompact
        onPress={onAcknowledge}
      />
    </View>
  );
}
