import { MINUTE_MS } from '@seaglass/domain/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { Illustration } from '@/components/ui/Illustration';
import { ListGroup } from '@/components/ui/ListGroup';
import { RadioCard } from '@/components/ui/RadioCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import { usePatientStores } from '@/hooks/use-patient';

const TIMEOUT_OPTIONS = [
  { timeoutMs: 0, label: 'Right away' },
  { timeoutMs: MINUTE_MS, label: 'After 1 minute' },
  { timeoutMs: 5 * MINUTE_MS, label: 'After 5 minutes' },
];

export function AppLockScreen(): ReactNode {
  const { appLock } = usePatientStores();
  const settings = useStore(appLock.store, (state) => state.settings);
  const save = useAction(appLock.saveSettings);

  return (
    <PatientScreen title="App lock" offlineMessage={null}>
      <View className="items-center py-2">
        <Illustration name="lock" />
      </View>
      <ListGroup>
        <SwitchRow
          title="Lock Seaglass"
          subtitle="Open it with your face, fingerprint or phone passcode"
          value={settings.isEnabled}
          onChange={(isEnabled) => void save.run({ ...settings, isEnabled })}
        />
      </ListGroup>
      {save.errorMessage && <Banner tone="danger" message={save.errorMessage} />}
      {settings.isEnabled && (
        <>
          <SectionLabel>When you leave the app</SectionLabel>
          <View role="radiogroup" aria-label="When you leave the app" className="gap-2">
            {TIMEOUT_OPTIONS.map(({ timeoutMs, label }) => (
              <RadioCard
                key={label}
                label={label}
                isSelected={settings.timeoutMs === timeoutMs}
                onPress={() => void save.run({ ...settings, timeoutMs })}
              />
            ))}
          </View>
        </>
      )}
      <Text variant="label" tone="muted" className="px-2 text-center">
        You can always call or text the crisis line without unlocking. Anyone who knows your phone’s
        passcode can unlock Seaglass.
      </Text>
    </PatientScreen>
  );
}
