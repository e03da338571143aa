import { type ReactNode, useState } from 'react';

import type { PickerViewProps } from '@/adapters/date-time-picker';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { usePatientApp } from '@/hooks/use-patient-app';

/** The platform's date or time picker, open while it is mounted. `onChange` is the confirmation. */
export function PickerSheet(props: PickerViewProps): ReactNode {
  const { presentation, PickerView } = usePatientApp().dependencies.dateTimePicker;
  const [value, setValue] = useState(props.value);
  if (presentation === 'dialog') return <PickerView {...props} />;
  return (
    <Sheet
      isOpen
      title={props.label}
      onClose={props.onDismiss}
      isScrollable={false}
      footer={<Button label="Done" onPress={() => props.onChange(value)} />}>
      <PickerView {...props} value={value} onChange={setValue} />
    </Sheet>
  );
}
