import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '../services';

export function DatePicker({ visible, value, ...pickerProps }: DatePickerProps): ReactElement {
  return <DateTimePickerModal isVisible={visible} date={value} {...pickerProps} />;
}
