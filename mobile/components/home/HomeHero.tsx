import { getMoodLabel } from '@seaglass/domain/mood';
import { formatDate, getLocalTime } from '@seaglass/domain/time';
import { getShortName } from '@seaglass/domain/user';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { HeroBackground } from '@/components/ui/HeroBackground';
import { Icon } from '@/components/ui/Icon';
import { MoodFace } from '@/components/ui/MoodFace';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MOOD_LEVELS } from '@/constants/mood-scale';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';
import { useLocalTime } from '@/hooks/use-local-time';
import { useMoodEntries } from '@/hooks/use-mood-entries';
import { usePatient } from '@/hooks/use-patient';
import { PointsPill } from './PointsPill';

function getGreeting(localTime: string): string {
  if (localTime < '05:00') return 'Hello';
  if (localTime < '12:00') return 'Good morning';
  return localTime < '18:00' ? 'Good afternoon' : 'Good evening';
}

function openMoodLog(score: number): void {
  playSelectionHaptic();
  router.navigate({ pathname: '/mood/log', params: { score } });
}

export function HomeHero(): ReactNode {
  const { displayName } = usePatient();
  const { now, today, timezone, formatTime } = useLocalTime();
  const latestEntry = useMoodEntries(today, today).data?.at(-1);
  const greeting = `${getGreeting(getLocalTime(now, timezone))}, ${getShortName(displayName)}.`;
  return (
    <View className="overflow-hidden rounded-hero px-[18px] pb-4 pt-1.5">
      <HeroBackground />
      <View className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <Text variant="label" tone="onHero">
          {formatDate(today, 'long')}
        </Text>
        <PointsPill />
      </View>
      <Text
        variant="title"
        tone="onHero"
        headingLevel={2}
        maxFontSizeMultiplier={1.5}
        className="-mt-1">
        {`${greeting}\nHow are you feeling${latestEntry ? ' now' : ''}?`}
      </Text>
      <View className="-mx-1.5 flex-row pt-3.5">
        {MOOD_LEVELS.map((level) => (
          <Touchable
            key={level}
            label={`Log mood: ${getMoodLabel(level)}`}
            onPress={() => openMoodLog(level)}
            className="flex-1 items-center gap-1 rounded-button">
            <MoodFace score={level} size={54} />
            <Text
              variant="caption"
              tone="onHero"
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
              className="text-center">
              {getMoodLabel(level)}
            </Text>
          </Touchable>
        ))}
      </View>
      {latestEntry && (
        <View className="mt-3.5 flex-row items-center gap-1.5 border-t border-on-hero/15 pt-3">
          <Icon name="checkmark-circle" size={18} tone="brandLight" />
          <Text variant="label" tone="onHero" className="flex-1">
            {`Logged today: ${getMoodLabel(latestEntry.score)} at ${formatTime(latestEntry.loggedAt)}`}
          </Text>
        </View>
      )}
    </View>
  );
}
