import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  Field,
  type Option,
  SegmentedControl,
  Sheet,
  type SheetHandle,
  TextButton,
  ToggleRow,
} from '../../../components';
import type { Moderation } from '../../../api/generated';
import { formatCappedQuantity } from '../../../format/numbers';
import { setInboxFilters } from '../../../store/inbox';
import { useMatchCount } from '../../../store/inboxCounts';
import { DEFAULT_FILTERS, type InboxFilters } from '../../../store/inboxFilters';
import { spacing } from '../../../theme';
import { RESOLUTION_STATUS_OPTIONS } from '../../conversation/resolutionStatuses';
import { PeriodField } from '../../common/PeriodField';
import { CategoryField } from './CategoryField';
import { OptionalChoiceField } from './OptionalChoiceField';

const MODERATION_OPTIONS: Option<Moderation>[] = [
  { value: 'visible', label: 'Inbox' },
  { value: 'flagged', label: 'Flagged' },
  { value: 'hidden', label: 'Hidden' },
];

const READ_OPTIONS: Option<boolean | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: false, label: 'Unread' },
  { value: true, label: 'Read' },
];

interface FilterSheetProps {
  ref: RefObject<SheetHandle | null>;
  /** A draft, which the sheet's button applies to the inbox. */
  filters: InboxFilters;
  onChange: (filters: InboxFilters) => void;
}

export function FilterSheet({ ref, filters, onChange }: FilterSheetProps): ReactElement {
  function updateFilters(changes: Partial<InboxFilters>): void {
    onChange({ ...filters, ...changes });
  }

  function applyFilters(): void {
    setInboxFilters(filters);
    void ref.current?.close();
  }

  return (
    <Sheet
      ref={ref}
      title="Filters"
      titleAction={<TextButton label="Clear all" onPress={() => onChange(DEFAULT_FILTERS)} />}
      footer={<ApplyButton filters={filters} onPress={applyFilters} />}
    >
      <Field label="Show">
        <SegmentedControl
          label="Show"
          options={MODERATION_OPTIONS}
          value={filters.moderation}
          onChange={(moderation) => updateFilters({ moderation })}
        />
      </Field>
      <Field label="Read">
        <SegmentedControl
          label="Read"
          options={READ_OPTIONS}
          value={filters.read}
          onChange={(read) => updateFilters({ read })}
        />
      </Field>
      <CategoryField
        boxId={filters.boxId}
        category={filters.category}
        onChange={(category) => updateFilters({ category })}
      />
      <OptionalChoiceField
        label="Status"
        options={RESOLUTION_STATUS_OPTIONS}
        value={filters.resolutionStatus}
        onChange={(resolutionStatus) => updateFilters({ resolutionStatus })}
      />
      <PeriodField
        label="Date"
        presets={['last7Days', 'last30Days']}
        period={filters.date}
        onChange={(date) => updateFilters({ date })}
      >
        <Chip
          label="Any"
          selected={filters.date === undefined}
          onPress={() => updateFilters({ date: undefined })}
        />
      </PeriodField>
      <View style={styles.toggles}>
        <ToggleRow
          title="Starred only"
          divider={false}
          value={filters.starred ?? false}
          onChange={(isOn) => updateFilters({ starred: isOn || undefined })}
        />
        <ToggleRow
          title="Waiting for a reply"
          divider={false}
          value={filters.awaitingReply ?? false}
          onChange={(isOn) => updateFilters({ awaitingReply: isOn || undefined })}
        />
      </View>
    </Sheet>
  );
}

/** A separate component, so that the count is requested only while the sheet is open. */
function ApplyButton({
  filters,
  onPress,
}: {
  filters: InboxFilters;
  onPress: () => void;
}): ReactElement {
  const matchCount = useMatchCount(filters);
  const matches =
    matchCount === null ? 'suggestions' : formatCappedQuantity(matchCount, 'suggestion');
  return <Button label={`Show ${matches}`} onPress={onPress} />;
}

const styles = StyleSheet.create({
  toggles: { marginHorizontal: -spacing.screenMargin, marginTop: -spacing.md },
});
