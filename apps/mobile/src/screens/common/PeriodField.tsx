import type { ReactElement, ReactNode } from 'react';

import { Chip, ChipGroup, Field } from '../../components';
import { formatPeriod, getDateRange, type Period, type PeriodPreset } from '../../store/periods';
import { DateRangeFields } from './DateRangeFields';

interface PeriodFieldProps {
  label: string;
  presets: readonly PeriodPreset[];
  period: Period | undefined;
  onChange: (period: Period) => void;
  /** Chips that precede the presets. */
  children?: ReactNode;
}

export function PeriodField({
  label,
  presets,
  period,
  onChange,
  children,
}: PeriodFieldProps): ReactElement {
  const isCustom = typeof period === 'object';
  return (
    <>
      <Field label={label}>
        <ChipGroup>
          {children}
          {presets.map((preset) => (
            <Chip
              key={preset}
              label={formatPeriod(preset)}
              selected={period === preset}
              onPress={() => onChange(preset)}
            />
          ))}
          <Chip
            label="Choose dates"
            selected={isCustom}
            onPress={() => onChange(getDateRange(period ?? 'last30Days'))}
          />
        </ChipGroup>
      </Field>
      {isCustom && <DateRangeFields range={period} onChange={onChange} />}
    </>
  );
}
