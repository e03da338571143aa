import {
  QUESTIONNAIRES,
  type QuestionnaireResponse,
  type QuestionnaireType,
} from '@seaglass/domain/questionnaire';
import { formatDate, getLocalDate } from '@seaglass/domain/time';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { joinClassNames } from '@/components/ui/class-names';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/use-theme-colors';
import { getSpreadPosition } from './chart-geometry';
import { ChartFrame, type LabeledPoint } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { ScoreBands, type ChartAudience } from './ScoreBands';

const PLOT_HEIGHT = 208;
const CHART_HEIGHT = PLOT_HEIGHT + 30;
const PLOT_LEFT = 96;
const PLOT_RIGHT_INSET = 22;
const BAND_LABEL_WIDTH = 72;
const MIN_POINT_SPACING = 48;
const POINT_RADIUS = 12;
const MAX_SPOKEN_RESPONSE_COUNT = 6;

type ChartResponse = Pick<
  QuestionnaireResponse,
  'id' | 'type' | 'total' | 'band' | 'item9' | 'submittedAt'
>;

interface QuestionnaireChartProps {
  type: QuestionnaireType;
  /** In any order and of any type. The chart shows the newest of `type` that fit. */
  responses: readonly ChartResponse[];
  /** The patient's time zone. */
  timezone: string;
  /** An expert sees warning colours, and a red point where item 9 is 1 or more. */
  audience: ChartAudience;
}

export function QuestionnaireChart({
  type,
  responses,
  timezone,
  audience,
}: QuestionnaireChartProps): ReactNode {
  const colors = useThemeColors();
  const { name, bands } = QUESTIONNAIRES[type];
  const totalCount = Math.max(...bands.map((band) => band.maxTotal)) + 1;
  const scores = responses
    .filter((response) => response.type === type)
    .sort((first, second) => first.submittedAt - second.submittedAt)
    .map(({ id, total, band, item9, submittedAt }) => {
      const date = formatDate(getLocalDate(submittedAt, timezone), 'short');
      const isFlagged = audience === 'expert' && (item9 ?? 0) >= 1;
      const label = `${date}: ${total}, ${band}${isFlagged ? `, item 9 scored ${item9}` : ''}`;
      return { key: id, total, date, isFlagged, label };
    });
  const spokenScores = scores.slice(-MAX_SPOKEN_RESPONSE_COUNT).map(({ label }) => label);

  function listPoints(width: number): (LabeledPoint & (typeof scores)[number])[] {
    const plotRight = width - PLOT_RIGHT_INSET;
    const maxPointCount = Math.max(1, Math.floor((plotRight - PLOT_LEFT) / MIN_POINT_SPACING) + 1);
    return scores.slice(-maxPointCount).map((score, index, visibleScores) => ({
      ...score,
      x: getSpreadPosition(index, visibleScores.length, PLOT_LEFT, plotRight),
      y: PLOT_HEIGHT * (1 - (score.total + 0.5) / totalCount),
    }));
  }

  return (
    <ChartFrame
      summary={`${name} chart. ${spokenScores.join('. ') || 'No scores yet'}.`}
      height={CHART_HEIGHT}
      listPoints={listPoints}>
      {({ width, points }) => (
        <>
          <ScoreBands
            bands={bands}
            audience={audience}
            height={PLOT_HEIGHT}
            labelWidth={BAND_LABEL_WIDTH}
          />
          <View>
            <Svg width={width} height={PLOT_HEIGHT}>
              <Polyline
                points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
                fill="none"
                stroke={colors.text}
                strokeWidth={2}
              />
            </Svg>
          </View>
          {points.map(({ key, x, y, total, date, isFlagged }) => (
            <Fragment key={key}>
              <View
                className={joinClassNames(
                  'absolute h-6 w-6 items-center justify-center rounded-full',
                  isFlagged ? 'bg-danger' : 'bg-text'
                )}
                style={{ left: x - POINT_RADIUS, top: y - POINT_RADIUS }}>
                <Text
                  variant="caption"
                  tone={isFlagged ? 'onDanger' : 'background'}
                  allowFontScaling={false}>
                  {total}
                </Text>
              </View>
              <ChartLabel x={x} y={CHART_HEIGHT - 10}>
                {date}
              </ChartLabel>
            </Fragment>
          ))}
        </>
      )}
    </ChartFrame>
  );
}
