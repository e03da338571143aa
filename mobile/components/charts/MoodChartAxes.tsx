import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MoodFace } from '@/components/ui/MoodFace';
import { MOOD_LEVELS } from '@/constants/mood-scale';
import { DateAxis, type DateAxisProps } from './DateAxis';
import { getScoreY } from './mood-chart-layout';

const FACE_SIZE = 20;

export function MoodChartAxes(props: DateAxisProps): ReactNode {
  return (
    <>
      {MOOD_LEVELS.map((level) => (
        <View
          key={level}
          className="absolute left-0"
          style={{ top: getScoreY(level, props.height) - FACE_SIZE / 2 }}>
          <MoodFace score={level} size={FACE_SIZE} />
        </View>
      ))}
      <DateAxis {...props} />
    </>
  );
}
