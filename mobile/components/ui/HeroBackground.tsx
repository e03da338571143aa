import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HERO_GRADIENT } from '@/constants/theme';

/** Fills its parent with the teal gradient. The parent clips it; text on it uses the onHero tone. */
export function HeroBackground(): ReactNode {
  return (
    <>
      <LinearGradient
        colors={HERO_GRADIENT}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className="absolute -right-[70px] -top-[100px] h-[230px] w-[230px] rounded-full bg-on-hero/[0.07]" />
    </>
  );
}
