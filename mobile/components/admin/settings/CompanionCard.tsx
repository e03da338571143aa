import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import { useAdmin } from '@/hooks/use-admin';

export function CompanionCard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const admin = useAdmin();
  const save = useAction((isCompanionEnabled: boolean) =>
    admin.saveClinicSettings({ isCompanionEnabled })
  );
  const statusText = isEnabled ? 'On for patients who agree to it' : 'Off for every patient';
  return (
    <Card title="AI companion">
      <Text tone="muted">
        Some places restrict AI that a clinic offers. Check your local rules before you turn it on.
        Crisis help is always available.
      </Text>
      <SwitchRow
        title="Offer the companion"
        subtitle={save.isPending ? 'Saving…' : statusText}
        icon="chatbubbles-outline"
        value={isEnabled}
        onChange={save.run}
      />
      {save.errorMessage ? <Banner tone="danger" message={save.errorMessage} /> : null}
    </Card>
  );
}
