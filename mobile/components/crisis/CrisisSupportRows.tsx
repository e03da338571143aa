import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ExerciseRow } from '@/components/exercise/ExerciseRow';
import { MessageExpertRow } from '@/components/message/MessageExpertRow';
import { SafetyPlanRow } from '@/components/safety-plan/SafetyPlanRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { usePatientApp } from '@/hooks/use-patient-app';

/** Links into the signed-in routes, so it is shown only after onboarding. */
export function CrisisSupportRows(): ReactNode {
  const { crisis } = usePatientApp();
  return (
    <View className="-my-3">
      <ListGroup isPlain>
        <SafetyPlanRow onOpen={crisis.closeSheet} />
        <ExerciseRow exercise="grounding" onOpen={crisis.closeSheet} />
        <MessageExpertRow />
      </ListGroup>
    </View>
  );
}
