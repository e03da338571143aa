import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Banner, type LabeledAction } from '@/components/ui/Banner';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/use-action';
import type { PushStore } from '@/stores/push-store';
import type { PushCopy } from './PushOptInCard';

const UNSUPPORTED_MESSAGE =
  "This browser can't show alerts. On an iPhone, add the portal to your Home Screen first. Email alerts still work.";

interface PushSwitchProps {
  push: PushStore;
  copy: PushCopy;
  deniedAction?: LabeledAction;
}

export function PushSwitch({ push, copy, deniedAction }: PushSwitchProps): ReactNode {
  const { status } = useStore(push.store);
  const change = useAction((isEnabled: boolean) => (isEnabled ? push.enable() : push.disable()));
  if (status === 'unsupported') return <Banner tone="warning" message={UNSUPPORTED_MESSAGE} />;
  if (status === 'denied') {
    return <Banner tone="warning" message={copy.deniedMessage} action={deniedAction} />;
  }
  return (
    <>
      <ListGroup>
        <SwitchRow
          title={copy.switchLabel}
          subtitle={copy.explanation}
          value={(status === 'on') !== change.isPending}
          isDisabled={status === 'loading'}
          onChange={change.run}
        />
      </ListGroup>
      <FieldError message={change.errorMessage} />
    </>
  );
}
