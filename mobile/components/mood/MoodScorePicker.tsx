import { getMoodLabel } from '@seaglass/domain/mood';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '@/components/ui/class-names';
import { FieldError } from '@/components/ui/FieldError';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { MoodFace } from '@/components/ui/MoodFace';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MOOD_LEVELS } from '@/constants/mood-scale';

interface MoodScorePickerProps {
  score: number;
  onChange: (score: number) => void;
  error?: string;
}

export function MoodScorePicker({ score, onChange, error }: MoodScorePickerProps): ReactNode {
  const selectedLevel = MOOD_LEVELS.find((level) => level === score);
  return (
    <View className="items-center gap-2">
      {selectedLevel && <MoodFace score={selectedLevel} size={112} />}
      <Text variant="display" className="text-center">
        {selectedLevel ? getMoodLabel(selectedLevel) : 'How are you feeling?'}
      </Text>
      <View role="radiogroup" aria-label="Mood" className="flex-row gap-2 pt-1">
        {MOOD_LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            label={getMoodLabel(level)}
            aria-checked={level === selectedLevel}
            onPress={() => {
              playSelectionHaptic();
              onChange(level);
            }}
            className={joinClassNames(
              'rounded-full border-2 p-1',
              level === selectedLevel ? 'border-primary' : 'border-transparent'
            )}>
            <View
              className={selectedLevel && level !== selectedLevel ? 'opacity-60' : 'opacity-100'}>
              <MoodFace score={level} size={42} />
            </View>
          </Touchable>
        ))}
      </View>
      <View className="self-stretch">
        <FieldError message={error} />
      </View>
    </View>
  );
}
