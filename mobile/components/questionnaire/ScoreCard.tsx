import { QUESTIONNAIRES, type QuestionnaireResponse } from '@seaglass/domain/questionnaire';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { joinClassNames } from '@/components/ui/class-names';
import { Text } from '@/components/ui/Text';
import { CHROME_MAX_FONT_SCALE } from '@/constants/theme';
import { getBandMessage } from './questionnaire-copy';

export function ScoreCard({ response }: { response: QuestionnaireResponse }): ReactNode {
  const { name, bands } = QUESTIONNAIRES[response.type];
  const bandIndex = bands.findIndex((band) => band.name === response.band);
  const maxTotal = Math.max(...bands.map((band) => band.maxTotal));
  // A low total must not reassure someone who has reported thoughts of self-harm.
  const message = response.item9
    ? 'You told us about some painful thoughts. That took courage, and help is here right now.'
    : getBandMessage(bandIndex);
  return (
    <Card>
      <View className="flex-row flex-wrap items-end justify-between gap-x-3">
        <View className="shrink">
          <Text variant="label" tone="muted">{`Your ${name} score`}</Text>
          <Text variant="display">{response.band}</Text>
        </View>
        <Text
          variant="heading"
          tone="muted"
          className="pb-0.5">{`${response.total} of ${maxTotal}`}</Text>
      </View>
      <View aria-hidden className="flex-row gap-1">
        {bands.map((band, index) => (
          <View key={band.name} className="flex-1 items-center gap-1">
            <View
              className={joinClassNames(
                'h-2.5 self-stretch rounded-full',
                index === bandIndex ? 'bg-primary' : 'bg-border'
              )}
            />
            <Text
              variant="caption"
              tone={index === bandIndex ? 'text' : 'muted'}
              maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
              {`${band.minTotal}–${band.maxTotal}`}
            </Text>
          </View>
        ))}
      </View>
      <Text>{message}</Text>
    </Card>
  );
}
