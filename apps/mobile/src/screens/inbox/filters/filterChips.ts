import { RESOLUTION_STATUS_NAMES } from '../../../format/suggestions';
import { areFiltersEqual, DEFAULT_FILTERS, type InboxFilters } from '../../../store/inboxFilters';
import { formatPeriod } from '../../../store/periods';

interface ActiveFilter {
  name: keyof InboxFilters;
  label: string;
}

/** The one-tap views above the list. Each replaces every filter except the box. */
const QUICK_FILTERS = {
  All: {},
  Unread: { read: false },
  Flagged: { moderation: 'flagged' },
  Starred: { starred: true },
} satisfies Record<string, Partial<InboxFilters>>;

export type QuickFilterName = keyof typeof QUICK_FILTERS;

export const QUICK_FILTER_NAMES = Object.keys(QUICK_FILTERS) as QuickFilterName[];

export function applyQuickFilter({ boxId }: InboxFilters, name: QuickFilterName): InboxFilters {
  return { ...DEFAULT_FILTERS, boxId, ...QUICK_FILTERS[name] };
}

/** Returns the quick filter that equals `filters`, or undefined for any other combination. */
export function findQuickFilter(filters: InboxFilters): QuickFilterName | undefined {
  return QUICK_FILTER_NAMES.find((name) =>
    areFiltersEqual(filters, applyQuickFilter(filters, name)),
  );
}

export function removeFilter(filters: InboxFilters, name: keyof InboxFilters): InboxFilters {
  return { ...filters, [name]: DEFAULT_FILTERS[name] };
}

/** Lists the filters that differ from the default. The box is shown in the app bar instead. */
export function listActiveFilters({
  moderation,
  read,
  starred,
  category,
  resolutionStatus,
  awaitingReply,
  date,
}: InboxFilters): ActiveFilter[] {
  const candidates = [
    { name: 'moderation', label: moderation === 'flagged' && 'Flagged' },
    { name: 'moderation', label: moderation === 'hidden' && 'Hidden' },
    { name: 'read', label: read !== undefined && (read ? 'Read' : 'Unread') },
    { name: 'starred', label: starred && 'Starred' },
    { name: 'category', label: category },
    {
      name: 'resolutionStatus',
      label: resolutionStatus && RESOLUTION_STATUS_NAMES[resolutionStatus],
    },
    { name: 'awaitingReply', label: awaitingReply && 'Waiting for a reply' },
    { name: 'date', label: date && formatPeriod(date) },
  ];
  return candidates.filter((candidate): candidate is ActiveFilter => Boolean(candidate.label));
}
