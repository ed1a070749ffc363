import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../../src/services';
import { SystemDialog } from './SystemDialog';

const INPUTS = {
  date: { type: 'date', label: 'Date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', label: 'Date and time', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDatePicker({
  visible,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement | null {
  if (!visible) return null;
  const { type, label, pattern } = INPUTS[mode];

  return (
    <SystemDialog title="Calendar" onClose={onCancel}>
      <form action={(formData) => onConfirm(parseISO(String(formData.get('value'))))}>
        <label>
          {label}
          <input
            required
            name="value"
            type={type}
            defaultValue={format(value, pattern)}
            min={minimumDate && format(minimumDate, pattern)}
            max={maximumDate && format(maximumDate, pattern)}
          />
        </label>
        <button type="submit">Confirm</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </SystemDialog>
  );
}
