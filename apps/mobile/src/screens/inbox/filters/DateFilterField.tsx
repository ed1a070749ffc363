import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactElement } from 'react';

import { Chip, ChipGroup, Field } from '../../../components';
import { formatIsoDate } from '../../../format/dates';
import type { DateRange, InboxFilters } from '../../../store/inboxFilters';
import { DateRangeFields } from '../../shared/DateRangeFields';
import { DATE_PRESET_LABELS } from './filterChips';

interface DateFilterFieldProps {
  date: InboxFilters['date'];
  onChange: (date: InboxFilters['date']) => void;
}

function getMonthToDate(): DateRange {
  const today = new Date();
  return { startDate: formatIsoDate(startOfMonth(today)), endDate: formatIsoDate(today) };
}

export function DateFilterField({ date, onChange }: DateFilterFieldProps): ReactElement {
  const range = typeof date === 'object' ? date : null;
  return (
    <>
      <Field label="Date">
        <ChipGroup>
          <Chip label="Any" selected={date === undefined} onPress={() => onChange(undefined)} />
          {(['last7Days', 'last30Days'] as const).map((preset) => (
            <Chip
              key={preset}
              label={DATE_PRESET_LABELS[preset]}
              selected={date === preset}
              onPress={() => onChange(preset)}
            />
          ))}
          <Chip
            label="Choose dates"
            selected={range !== null}
            onPress={() => onChange(range ?? getMonthToDate())}
          />
        </ChipGroup>
      </Field>
      {range && <DateRangeFields range={range} onChange={onChange} />}
    </>
  );
}
