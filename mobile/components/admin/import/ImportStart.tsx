import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { usePatientImport } from './use-patient-import';

export function ImportStart({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  const { downloadTemplate } = usePatientImport();
  return (
    <View className="flex-row flex-wrap gap-4">
      <Card className="shrink grow basis-96">
        <EmptyState
          illustration="people"
          title="Bring in your patient list"
          message="You see a preview before anything is saved."
          action={{ label: 'Choose a CSV file', onPress: onChooseFile }}
        />
      </Card>
      <Card title="What the file needs" className="shrink grow basis-96">
        <ListGroup isPlain>
          <ListRow
            icon="grid-outline"
            title="Name, Email and Date of birth"
            subtitle="One patient a row, under a header. The columns can be in any order."
          />
          <ListRow
            icon="person-add-outline"
            tone="info"
            title="Phone and Expert email, if you have them"
            subtitle="Invite your experts first, and their patients are assigned as they arrive."
          />
          <ListRow
            icon="document-outline"
            tone="violet"
            title="Saved as CSV UTF-8"
            subtitle="Up to 5,000 rows and 5 MB at once."
          />
          <ListRow
            icon="repeat-outline"
            tone="success"
            title="Safe to run again"
            subtitle="A patient who is already here is left unchanged."
          />
        </ListGroup>
        <Button
          label="Download the template"
          icon="download-outline"
          variant="secondary"
          isCompact
          onPress={downloadTemplate}
          className="self-start"
        />
      </Card>
    </View>
  );
}
