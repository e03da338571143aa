import NativePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import { moment } from '@seaglass/domain/time';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { DateTimePicker, PickerViewProps } from './date-time-picker';
import { device } from './device';

const PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** A date without a clock change, on which every time of day exists. */
const REFERENCE_DATE = '2027-01-15';

function NativePickerView(props: PickerViewProps): ReactNode {
  const { mode, label, value } = props;
  const dateTime = mode === 'date' ? `${value}T12:00` : `${REFERENCE_DATE}T${value}`;

  // Android opens its dialog again, with the initial value, whenever `onChange` is a new function.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const handleChange = useCallback(
    ({ type }: DateTimePickerEvent, date?: Date): void => {
      if (type === 'set') latestProps.current.onChange(moment(date).format(PATTERNS[mode]));
      else latestProps.current.onDismiss();
    },
    [mode]
  );

  return (
    <NativePicker
      accessibilityLabel={label}
      mode={mode}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      is24Hour={device.uses24HourClock()}
      value={moment(dateTime).toDate()}
      onChange={handleChange}
    />
  );
}

export const nativeDateTimePicker: DateTimePicker = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  PickerView: NativePickerView,
};
