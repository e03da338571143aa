import { datePeriodSchema } from '@seaglass/domain/core';
import { type ExportPeriod, type ReportContents, getRecentPeriod } from '@seaglass/domain/export';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { RowContent } from '@/components/ui/RowContent';
import { useLocalTime } from '@/hooks/use-local-time';

import { DEFAULT_DAY_COUNT, PeriodFields } from './PeriodFields';

interface PdfExportCardProps {
  isDisabled: boolean;
  onExport(period: ExportPeriod, contents: ReportContents): void;
}

export function PdfExportCard({ isDisabled, onExport }: PdfExportCardProps): ReactNode {
  const { today } = useLocalTime();
  const [period, setPeriod] = useState(getRecentPeriod(today, DEFAULT_DAY_COUNT));
  const [includesJournal, setIncludesJournal] = useState(false);
  const [includesChat, setIncludesChat] = useState(false);
  const periodError = datePeriodSchema.safeParse(period).error?.issues[0]?.message;

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <RowContent
          icon="document-text-outline"
          tone="primary"
          title="A summary to read or print"
          subtitle="Moods and notes, check-ins, doses, health, visits and your safety plan"
        />
      </View>
      <PeriodFields period={period} error={periodError} onChange={setPeriod} />
      <View>
        <Checkbox label="Add my Vent Zone" value={includesJournal} onChange={setIncludesJournal} />
        <Checkbox label="Add my companion chat" value={includesChat} onChange={setIncludesChat} />
      </View>
      <Button
        label="Share PDF"
        icon="share-outline"
        isDisabled={isDisabled || periodError !== undefined}
        onPress={() => onExport(period, { includesJournal, includesChat })}
      />
    </Card>
  );
}
