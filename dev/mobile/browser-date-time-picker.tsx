import type { ReactNode } from 'react';

import type { DateTimePicker, PickerViewProps } from '@/adapters/date-time-picker';
import { PortalDateField } from '@/components/portal/PortalDateField';

function BrowserPickerView({ mode, label, value, onChange }: PickerViewProps): ReactNode {
  return (
    <PortalDateField
      isLabelHidden
      type={mode}
      label={label}
      value={value}
      // A native picker has no incomplete value, which the browser reports as an empty string.
      onChange={(nextValue) => onChange(nextValue || value)}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  presentation: 'inline',
  PickerView: BrowserPickerView,
};
