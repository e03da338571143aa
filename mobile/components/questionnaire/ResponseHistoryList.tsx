import { QUESTIONNAIRES, type QuestionnaireResponse } from '@seaglass/domain/questionnaire';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalTime } from '@/hooks/use-local-time';

export function ResponseHistoryList({
  responses,
}: {
  responses: readonly QuestionnaireResponse[];
}): ReactNode {
  const { formatDateTime } = useLocalTime();
  return (
    <ListGroup isPlain>
      {responses.map(({ id, type, total, band, submittedAt, receivedAt }) => (
        <ListRow
          key={id}
          title={`${total} · ${band}`}
          subtitle={`${QUESTIONNAIRES[type].name} · ${formatDateTime(submittedAt)}`}
          trailing={receivedAt === null && <Badge tone="warning" label="Not sent" />}
        />
      ))}
    </ListGroup>
  );
}
