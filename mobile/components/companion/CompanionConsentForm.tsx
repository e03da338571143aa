import type { ReactNode } from 'react';

import { ExerciseList } from '@/components/exercise/ExerciseList';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/use-action';
import { usePatientStores } from '@/hooks/use-patient';

import { ScrollArea } from './ScrollArea';

const TERMS = [
  {
    title: 'Support, not care',
    subtitle: "It can be wrong. It won't diagnose you or advise on medication.",
    icon: 'sparkles-outline',
    tone: 'violet',
  },
  {
    title: 'Where your words go',
    subtitle:
      "This chat goes to the AI service your clinic chose, and is stored encrypted until you clear it. We don't add your name, email or Vent Zone.",
    icon: 'cloud-outline',
    tone: 'info',
  },
  {
    title: 'Nobody monitors it',
    subtitle: 'No one is alerted, whatever you write. In a crisis, tap Crisis help.',
    icon: 'eye-off-outline',
    tone: 'warning',
  },
] as const;

export function CompanionConsentForm(): ReactNode {
  const { companion } = usePatientStores();
  const accept = useAction(() => companion.setConsent(true));
  return (
    <ScrollArea>
      <Text variant="title" headingLevel={2} className="pt-1">
        Before you start
      </Text>
      <ListGroup>
        {TERMS.map((term) => (
          <ListRow key={term.title} {...term} />
        ))}
      </ListGroup>
      {accept.errorMessage && <Banner tone="danger" message={accept.errorMessage} />}
      <Button label="Agree and start" isLoading={accept.isPending} onPress={accept.run} />
      <Text variant="label" tone="muted" className="text-center">
        It’s optional, and you can stop at any time.
      </Text>
      <SectionLabel>Or try an exercise</SectionLabel>
      <ExerciseList />
    </ScrollArea>
  );
}
