import { HEALTH_METRIC_LABELS, formatHealthValue } from '@seaglass/domain/health';
import { type Finding, MIN_GROUP_DAY_COUNT, type PendingPattern } from '@seaglass/domain/pattern';
import { formatCount } from '@/components/data/format-count';
import { METRIC_STYLES } from '@/components/health/metric-styles';
import { formatTag } from '@/components/mood/mood-tags';
import type { RowContentProps } from '@/components/ui/RowContent';

const TAG_STYLE = { icon: 'pricetag-outline', tone: 'info' } as const;
const DIRECTION_TEXTS = { higher: 'higher', lower: 'lower', similar: 'about the same' };

interface FindingTexts {
  heading: RowContentProps;
  matchingLabel: string;
  otherLabel: string;
}

/** Every sentence says what went together, and never what led to what. */
export function describeFinding(finding: Finding): FindingTexts {
  const opening = `Your mood was ${DIRECTION_TEXTS[finding.direction]}`;
  if (finding.kind === 'tag') {
    return {
      heading: { ...TAG_STYLE, title: `${opening} on days tagged “${formatTag(finding.tag)}”` },
      matchingLabel: 'With this tag',
      otherLabel: 'Without it',
    };
  }
  const { metric, threshold } = finding;
  const { icon, tone } = METRIC_STYLES[metric];
  const amount = formatHealthValue(metric, threshold);
  const title = `${opening} on days with more ${HEALTH_METRIC_LABELS[metric].toLowerCase()}`;
  return {
    heading: { icon, tone, title },
    matchingLabel: `${amount} or more`,
    otherLabel: `Under ${amount}`,
  };
}

export function describePendingPattern(pattern: PendingPattern): RowContentProps {
  const { subject, missingDayCount } = pattern;
  const opening = `Needs at least ${formatCount(missingDayCount, 'more day')}`;
  if (subject === 'tags') {
    return {
      ...TAG_STYLE,
      title: 'Mood and tags',
      subtitle: `${opening}, to compare ${MIN_GROUP_DAY_COUNT} with a tag and ${MIN_GROUP_DAY_COUNT} without it.`,
    };
  }
  const { icon, tone } = METRIC_STYLES[subject];
  const label = HEALTH_METRIC_LABELS[subject].toLowerCase();
  return {
    icon,
    tone,
    title: `Mood and ${label}`,
    subtitle: `${opening} with both mood and ${label} recorded.`,
  };
}
