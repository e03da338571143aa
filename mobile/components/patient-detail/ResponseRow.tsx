import { QUESTIONNAIRES, type QuestionnaireResponse } from '@seaglass/domain/questionnaire';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { RowContent } from '@/components/ui/RowContent';
import { Touchable } from '@/components/ui/Touchable';
import { ResponseAnswers } from './ResponseAnswers';
import { usePatientTimeFormat } from './use-patient-time-format';

interface ResponseRowProps {
  response: QuestionnaireResponse;
  timezone: string;
  isInitiallyExpanded: boolean;
}

export function ResponseRow({
  response,
  timezone,
  isInitiallyExpanded,
}: ResponseRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const title = `${QUESTIONNAIRES[response.type].name} total ${response.total} · ${response.band}`;
  const formatDateTime = usePatientTimeFormat(timezone);
  const subtitle = formatDateTime(response.submittedAt);
  const item9Label = response.item9 ? `Item 9: ${response.item9}` : '';
  return (
    <View>
      <Touchable
        label={`${title} ${subtitle} ${item9Label}`}
        aria-expanded={isExpanded}
        hasInsetFocusRing
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3 rounded-input py-3.5">
        <RowContent title={title} subtitle={subtitle} icon="clipboard-outline" tone="info" />
        {item9Label ? <Badge label={item9Label} tone="danger" icon="alert-circle" /> : null}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
      </Touchable>
      {isExpanded && <ResponseAnswers response={response} />}
    </View>
  );
}
