import Download from 'lucide-react-native/icons/download';
import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import {
  Button,
  ErrorText,
  Field,
  type Option,
  SegmentedControl,
  SelectField,
  Sheet,
  type SheetHandle,
  ToggleRow,
} from '../../components';
import { formatNumber } from '../../format/numbers';
import { shareTemporaryFile } from '../../reports/shareFile';
import { useBox, useBoxes } from '../../store/boxes';
import { createReportPdf, downloadCsv } from '../../store/exports';
import { getDateRange, type Period } from '../../store/periods';
import { spacing } from '../../theme';
import { BoxMenuSheet, useBoxMenuLabel } from '../common/BoxMenuSheet';
import { PeriodField } from '../common/PeriodField';
import { reportShareFailure } from '../common/reportShareFailure';
import { useAsyncAction } from '../common/useAsyncAction';

type ExportFormat = 'PDF' | 'CSV';

const BYTES_PER_KILOBYTE = 1_000;

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'PDF', label: 'PDF report' },
  { value: 'CSV', label: 'CSV spreadsheet' },
];

const FORMAT_HINTS: Record<ExportFormat, string> = {
  PDF: 'Made to be passed on. It has no names or exact times.',
  CSV: 'One row for every suggestion, hidden and flagged ones too.',
};

interface ExportSheetProps {
  ref: RefObject<SheetHandle | null>;
  initialBoxId: string | undefined;
  initialPeriod: Period;
}

function describeProgress(byteCount: number): string {
  return byteCount === 0
    ? 'Preparing your file…'
    : `Downloaded ${formatNumber(Math.ceil(byteCount / BYTES_PER_KILOBYTE))} kB…`;
}

export function ExportSheet({ ref, initialBoxId, initialPeriod }: ExportSheetProps): ReactElement {
  const [format, setFormat] = useState<ExportFormat>('PDF');
  const [selectedBoxId, setSelectedBoxId] = useState(initialBoxId);
  // Falls back to all boxes if the selected one is deleted.
  const boxId = useBox(selectedBoxId)?.id;
  const [period, setPeriod] = useState(initialPeriod);
  const [includeSuggestions, setIncludeSuggestions] = useState(true);
  const [byteCount, setByteCount] = useState(0);
  const boxLabel = useBoxMenuLabel(boxId);
  const hasSeveralBoxes = useBoxes().boxes.length > 1;
  const boxSheetRef = useRef<SheetHandle>(null);

  const exportAction = useAsyncAction(async () => {
    setByteCount(0);
    const scope = { boxId, ...getDateRange(period) };
    const file = await (format === 'CSV'
      ? downloadCsv(scope, setByteCount)
      : createReportPdf(scope, includeSuggestions));
    await ref.current?.close();
    await shareTemporaryFile(file).catch(reportShareFailure);
  });

  return (
    <Sheet
      ref={ref}
      title="Export"
      footer={
        <>
          {exportAction.error && (
            <ErrorText message={getErrorMessage(exportAction.error)} align="center" />
          )}
          <Button
            label={exportAction.isBusy ? describeProgress(byteCount) : `Export ${format}`}
            icon={Download}
            busy={exportAction.isBusy}
            onPress={exportAction.run}
          />
        </>
      }
    >
      <Field label="Format" hint={FORMAT_HINTS[format]}>
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
      </Field>
      {hasSeveralBoxes && (
        <View>
          <SelectField label="Box" value={boxLabel} onPress={() => boxSheetRef.current?.open()} />
          {/* iOS presents a second modal only from inside the first. */}
          <BoxMenuSheet ref={boxSheetRef} boxId={boxId} onChange={setSelectedBoxId} />
        </View>
      )}
      <PeriodField
        label="Dates"
        presets={['last7Days', 'last30Days', 'last90Days', 'last365Days']}
        period={period}
        onChange={setPeriod}
      />
      {format === 'PDF' && (
        <View style={styles.toggle}>
          <ToggleRow
            title="Include the suggestions"
            description="Hidden and flagged text is left out."
            divider={false}
            value={includeSuggestions}
            onChange={setIncludeSuggestions}
          />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toggle: { marginHorizontal: -spacing.screenMargin, marginTop: -spacing.sm },
});
