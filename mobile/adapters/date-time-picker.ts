import type { ComponentType } from 'react';

export interface PickerViewProps {
  /** `date` holds `YYYY-MM-DD` and `time` holds `HH:mm`. */
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange(value: string): void;
  /** Called only by a dialog. */
  onDismiss(): void;
}

export interface DateTimePicker {
  /** A dialog opens on mount and reports one value. An inline view reports every change. */
  presentation: 'dialog' | 'inline';
  PickerView: ComponentType<PickerViewProps>;
}
