import type { ScoreBand } from '@seaglass/domain/questionnaire';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinClassNames } from '@/components/ui/class-names';
import { Text } from '@/components/ui/Text';
import { TONE_STYLES, type Tone } from '@/constants/tones';

export type ChartAudience = 'patient' | 'expert';

// From the lowest band up. A patient's scores are never red.
const BAND_TONES: Record<ChartAudience, Tone[]> = {
  patient: ['success', 'primary', 'info', 'violet', 'violet'],
  expert: ['success', 'neutral', 'warning', 'danger', 'danger'],
};

function getBandTone(bandIndex: number, audience: ChartAudience): Tone {
  return BAND_TONES[audience][bandIndex] ?? 'neutral';
}

interface ScoreBandsProps {
  bands: readonly ScoreBand[];
  audience: ChartAudience;
  height: number;
  labelWidth: number;
}

export function ScoreBands({ bands, audience, height, labelWidth }: ScoreBandsProps): ReactNode {
  return (
    <View className="absolute inset-x-0 top-0 flex-col-reverse" style={{ height }}>
      {bands.map((band, index) => (
        <View key={band.name} style={{ flex: band.maxTotal - band.minTotal + 1 }}>
          <View
            className={joinClassNames(
              'my-px flex-1 justify-center rounded-md pl-2',
              TONE_STYLES[getBandTone(index, audience)].backgroundClassName
            )}>
            <Text
              variant="caption"
              tone="muted"
              allowFontScaling={false}
              style={{ width: labelWidth }}>
              {band.name}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
