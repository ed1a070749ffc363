import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useRef, useState } from 'react';

import { AppBar, IconButton, type SheetHandle, TextButton } from '../../components';
import { useBoxes } from '../../store/boxes';
import { openSearch, setInboxFilters, useInboxFilters, useIsSearchOpen } from '../../store/inbox';
import { BoxMenuSheet, useBoxMenuLabel } from '../common/BoxMenuSheet';
import { FilterBar } from './filters/FilterBar';
import { FilterSheet } from './filters/FilterSheet';
import { SearchBar } from './SearchBar';

export function InboxHeader(): ReactElement {
  const filters = useInboxFilters();
  const boxLabel = useBoxMenuLabel(filters.boxId);
  const hasSeveralBoxes = useBoxes().boxes.length > 1;
  const boxSheetRef = useRef<SheetHandle>(null);
  const filterSheetRef = useRef<SheetHandle>(null);
  const [draftFilters, setDraftFilters] = useState(filters);
  const isSearchOpen = useIsSearchOpen();

  function openFilterSheet(): void {
    setDraftFilters(filters);
    filterSheetRef.current?.open();
  }

  const filterButton = (
    <IconButton icon={SlidersHorizontal} label="Filters" onPress={openFilterSheet} />
  );
  return (
    <>
      {isSearchOpen ? (
        <SearchBar filterButton={filterButton} />
      ) : (
        <AppBar
          large
          title="Inbox"
          leading={
            hasSeveralBoxes && (
              <TextButton
                label={boxLabel}
                accessibilityLabel={`Box: ${boxLabel}`}
                trailingIcon={ChevronDown}
                onPress={() => boxSheetRef.current?.open()}
              />
            )
          }
          iconButtons={
            <>
              <IconButton icon={Search} label="Search" onPress={openSearch} />
              {filterButton}
            </>
          }
        />
      )}
      <FilterBar />
      <BoxMenuSheet
        ref={boxSheetRef}
        boxId={filters.boxId}
        // Categories belong to a box, so the category filter does not carry over.
        onChange={(boxId) => setInboxFilters({ ...filters, boxId, category: undefined })}
      />
      <FilterSheet ref={filterSheetRef} filters={draftFilters} onChange={setDraftFilters} />
    </>
  );
}
