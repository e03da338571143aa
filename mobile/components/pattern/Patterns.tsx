import type { HealthSample } from '@seaglass/domain/health';
import { listDailyMoods } from '@seaglass/domain/mood';
import { findPatterns } from '@seaglass/domain/pattern';
import { addDays } from '@seaglass/domain/time';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useLocalTime } from '@/hooks/use-local-time';
import { useMoodEntries } from '@/hooks/use-mood-entries';
import { FindingCard } from './FindingCard';
import { describePendingPattern } from './pattern-texts';

interface PatternsProps {
  samples: readonly HealthSample[];
  dayCount: number;
}

/** Appears with the first mood. The mood chart above shows the loading and error states. */
export function Patterns({ samples, dayCount }: PatternsProps): ReactNode {
  const { today } = useLocalTime();
  const entries = useMoodEntries(addDays(today, 1 - dayCount), today).data ?? [];
  if (entries.length === 0) return null;
  const patterns = findPatterns(listDailyMoods(entries), samples, today);
  const findings = patterns.filter((pattern) => pattern.kind !== 'pending');
  const pendingPatterns = patterns.filter((pattern) => pattern.kind === 'pending');
  return (
    <>
      <SectionLabel>{`Patterns in the last ${dayCount} days`}</SectionLabel>
      {findings.map((finding) => (
        <FindingCard
          key={finding.kind === 'tag' ? `tag:${finding.tag}` : finding.metric}
          finding={finding}
        />
      ))}
      {findings.length > 0 && (
        <Text variant="caption" tone="muted" className="px-1">
          These show what went together, not what caused what. They may be worth talking about with
          your expert.
        </Text>
      )}
      {pendingPatterns.length > 0 && (
        <ListGroup>
          {pendingPatterns.map((pattern) => (
            <ListRow key={pattern.subject} {...describePendingPattern(pattern)} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
