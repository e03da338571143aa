import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { NotificationBell } from '@/components/notification/NotificationBell';
import { PhonePushCard } from '@/components/notification/PhonePushCard';
import { SupportCard } from '@/components/notification/SupportCard';
import { UnsentBanner } from '@/components/outbox/UnsentBanner';
import { TimezoneQuestion } from '@/components/reminder/TimezoneQuestion';
import { Logo } from '@/components/ui/Logo';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';

import { HomeHero } from './HomeHero';
import { HomeShortcuts } from './HomeShortcuts';
import { UpNext } from './UpNext';

function Wordmark(): ReactNode {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Logo />
      <Text
        variant="title"
        headingLevel={1}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        className="shrink">
        Seaglass
      </Text>
    </View>
  );
}

export function HomeScreen(): ReactNode {
  return (
    <PatientScreen header="large" headerLeft={<Wordmark />} headerRight={<NotificationBell />}>
      <UnsentBanner />
      <HomeHero />
      <SupportCard />
      <TimezoneQuestion />
      <HomeShortcuts />
      <SectionLabel>Up next</SectionLabel>
      <UpNext />
      <PhonePushCard />
    </PatientScreen>
  );
}
