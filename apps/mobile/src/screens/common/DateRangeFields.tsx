import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';

import { Column, Row, SelectField, useFontScale } from '../../components';
import { formatDate, formatIsoDate } from '../../format/dates';
import { getServices } from '../../services';
import type { DateRange } from '../../store/periods';

/** The server rejects a longer range. */
const MAX_RANGE_YEARS = 10;

const MIN_FIELD_WIDTH = 130;

interface DateRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

/** Picking one end beyond the other moves that end too, so the range is never reversed. */
export function DateRangeFields({
  range: { startDate, endDate },
  onChange,
}: DateRangeFieldsProps): ReactElement {
  return (
    <Row gap="sm" wrap>
      <DateField
        label="From"
        date={startDate}
        onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
      />
      <DateField
        label="To"
        date={endDate}
        onChange={(date) =>
          onChange({ startDate: date < startDate ? date : startDate, endDate: date })
        }
      />
    </Row>
  );
}

interface DateFieldProps {
  label: string;
  date: string;
  onChange: (date: string) => void;
}

function DateField({ label, date, onChange }: DateFieldProps): ReactElement {
  const { DatePicker } = getServices();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [today] = useState(() => new Date());
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <Column style={{ flexGrow: 1, flexBasis }}>
      <SelectField
        label={label}
        value={formatDate(date)}
        icon={Calendar}
        onPress={() => setIsPickerVisible(true)}
      />
      <DatePicker
        visible={isPickerVisible}
        mode="date"
        value={parseISO(date)}
        minimumDate={subYears(today, MAX_RANGE_YEARS)}
        maximumDate={today}
        onConfirm={(pickedDate) => {
          setIsPickerVisible(false);
          onChange(formatIsoDate(pickedDate));
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </Column>
  );
}
