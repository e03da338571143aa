import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { ReducedMotionContext, useSystemReducedMotion } from './use-reduced-motion';

const FONT_SOURCES = {
  Nunito_400Regular,
  Nunito_600SemiBold,
  Nunito_700Bold,
  Nunito_800ExtraBold,
  ...Ionicons.font,
};

void SplashScreen.preventAutoHideAsync();

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isMotionReduced = useSystemReducedMotion();
  // After a font error the app renders in the system font, so that crisis help stays reachable.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <View className="flex-1 bg-background">
      <StatusBar style="auto" />
      <ReducedMotionContext value={isMotionReduced}>{isReady && children}</ReducedMotionContext>
    </View>
  );
}
