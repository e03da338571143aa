import { getFlagLabel, type OpenFlagSummary, type PatientRow } from '@seaglass/domain/summary';
import { formatElapsedTime } from '@seaglass/domain/time';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';

const MAX_VISIBLE_FLAG_COUNT = 2;

type BadgeProps = ComponentProps<typeof Badge>;

function createFlagBadge(flag: OpenFlagSummary, now: number): BadgeProps {
  const label = `${getFlagLabel(flag)} · ${formatElapsedTime(flag.createdAt, now)}`;
  return flag.source === 'phq9_item9'
    ? { label, tone: 'danger', icon: 'alert-circle' }
    : { label, tone: 'warning', icon: 'flag' };
}

function listBadges(row: PatientRow, now: number): BadgeProps[] {
  const badges = row.openFlags
    .slice(0, MAX_VISIBLE_FLAG_COUNT)
    .map((flag) => createFlagBadge(flag, now));
  const hiddenFlagCount = row.openFlags.length - badges.length;
  if (hiddenFlagCount > 0) badges.push({ label: `${hiddenFlagCount} more open`, icon: 'flag' });
  if (row.thread?.isUrgent) {
    badges.push({ label: 'Message may be urgent', tone: 'danger', icon: 'chatbubble' });
  }
  if (row.inactiveDayCount !== null) {
    badges.push({ label: `No check-in for ${row.inactiveDayCount} days` });
  }
  if (row.status === 'invited') badges.push({ label: 'Not signed in yet' });
  return badges;
}

/** Returns null when nothing needs attention, so that a card omits the field. */
export function renderAttentionBadges(row: PatientRow, now: number): ReactNode {
  const badges = listBadges(row, now);
  if (badges.length === 0) return null;
  return (
    <View className="gap-1">
      {badges.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </View>
  );
}
