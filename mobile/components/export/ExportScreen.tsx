import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { PatientScreen } from '@/components/layout/PatientScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePatientStores } from '@/hooks/use-patient';

import { ExportProgressFooter } from './ExportProgressFooter';
import { PdfExportCard } from './PdfExportCard';
import { useExport } from './use-export';

export function ExportScreen(): ReactNode {
  const { progress, errorMessage, sharePdf, shareJson, cancel } = useExport();
  const hasUnsentItems = useStore(usePatientStores().outbox.store, ({ items }) => items.length > 0);
  const isDisabled = !useIsOnline() || progress !== null;
  const errorBanner = errorMessage && (
    <Banner tone="danger" title="We couldn't export your data" message={errorMessage} />
  );

  return (
    <PatientScreen
      title="Export your data"
      offlineMessage="You're offline. Connect to export your data."
      isFooterRaised
      footer={
        progress ? <ExportProgressFooter progress={progress} onCancel={cancel} /> : errorBanner
      }>
      {hasUnsentItems && (
        <Banner
          tone="warning"
          message="Some things you saved haven't been sent yet, so they won't be in the file."
        />
      )}
      <PdfExportCard isDisabled={isDisabled} onExport={sharePdf} />
      <Card>
        <View className="flex-row items-center gap-3">
          <RowContent
            icon="archive-outline"
            tone="violet"
            title="A complete copy"
            subtitle="Everything held about you, with your Vent Zone, chat and messages"
          />
        </View>
        <Button
          label="Share JSON file"
          icon="share-outline"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={shareJson}
        />
      </Card>
      <Text variant="label" tone="muted" className="px-2 text-center">
        Anyone who gets a file can read it, so share it only with people you trust.
      </Text>
    </PatientScreen>
  );
}
