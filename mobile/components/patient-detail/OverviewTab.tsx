import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DoseCalendarCard } from '@/components/medication/portal/DoseCalendarCard';
import { usePortalLayout } from '@/components/portal/use-portal-layout';
import { SharedSafetyPlanButton } from '@/components/safety-plan/SharedSafetyPlanButton';
import { Card } from '@/components/ui/Card';
import { ContactLine } from './ContactLine';
import { DailyMoodCard } from './DailyMoodCard';
import { getInitialQuestionnaireType, QuestionnaireCard } from './QuestionnaireCard';
import type { RecordProps } from './record-props';
import { ReviewCard } from './ReviewCard';
import { useRecentDays } from './use-recent-days';

const TWO_COLUMN_MIN_WIDTH = 860;

export function OverviewTab(props: RecordProps): ReactNode {
  const { patient } = props;
  const hasTwoColumns = usePortalLayout().contentWidth >= TWO_COLUMN_MIN_WIDTH;
  const recentDays = useRecentDays(props);
  const [type, setType] = useState(getInitialQuestionnaireType(props.summary));
  return (
    <View className={hasTwoColumns ? 'flex-row gap-3.5' : 'gap-3.5'}>
      <View className={hasTwoColumns ? 'flex-1 gap-3.5' : 'gap-3.5'}>
        <DailyMoodCard patient={patient} recentDays={recentDays} />
        <QuestionnaireCard {...props} type={type} onTypeChange={setType} />
      </View>
      <View className={hasTwoColumns ? 'w-[360px] gap-3.5' : 'gap-3.5'}>
        <ReviewCard {...props} recentDays={recentDays} />
        <DoseCalendarCard
          patient={patient}
          onOpenMedications={() => router.setParams({ tab: 'medications' })}
        />
        <Card title="Contact and safety">
          <ContactLine patient={patient} />
          <SharedSafetyPlanButton patient={patient} />
        </Card>
      </View>
    </View>
  );
}
