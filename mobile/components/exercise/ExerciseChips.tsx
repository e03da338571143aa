import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';

export function ExerciseChips(): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 pb-1">
      <Chip
        label="Breathing"
        icon="leaf-outline"
        onPress={() => router.navigate('/exercises/breathing')}
      />
      <Chip
        label="Grounding"
        icon="hand-left-outline"
        onPress={() => router.navigate('/exercises/grounding')}
      />
    </View>
  );
}
