import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import SquareX from 'lucide-react-native/icons/square-x';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';

import { formatNumber } from '../../format/numbers';
import { requestConfirmation } from '../../store/confirmation';
import { hideSuggestions, updateSuggestions } from '../../store/suggestionActions';
import { showToast } from '../../store/toast';
import { RESOLUTION_STATUS_OPTIONS } from '../conversation/resolutionStatuses';

const STATUS_ICONS = { open: Square, planned: CalendarClock, done: SquareCheck, declined: SquareX };

/** An action that rows, the selection bar and the thread all offer under one label and icon. */
export interface SuggestionCommand {
  label: string;
  description?: string;
  icon: LucideIcon;
  execute: (ids: string[]) => void;
}

export const suggestionCommands = {
  markRead: {
    label: 'Mark read',
    icon: MailOpen,
    execute: (ids) => updateSuggestions(ids, { read: true }),
  },
  markUnread: {
    label: 'Mark unread',
    icon: Mail,
    execute: (ids) => updateSuggestions(ids, { read: false }),
  },
  star: { label: 'Star', icon: Star, execute: (ids) => updateSuggestions(ids, { starred: true }) },
  unstar: {
    label: 'Unstar',
    icon: StarOff,
    execute: (ids) => updateSuggestions(ids, { starred: false }),
  },
  hide: { label: 'Hide', icon: EyeOff, execute: hideSuggestions },
  restore: { label: 'Restore', icon: ArchiveRestore, execute: restoreSuggestions },
} satisfies Record<string, SuggestionCommand>;

export const statusCommands: SuggestionCommand[] = RESOLUTION_STATUS_OPTIONS.map(
  ({ value, label }) => ({
    label: `Set status to ${label}`,
    description: 'Senders see this status',
    icon: STATUS_ICONS[value],
    execute: (ids) => updateSuggestions(ids, { resolutionStatus: value }),
  }),
);

function restoreSuggestions(ids: string[]): void {
  showToast({ message: 'Restored to the inbox' });
  updateSuggestions(ids, { moderation: 'visible' });
}

export function confirmDeletion(suggestionCount: number): Promise<boolean> {
  const isSingle = suggestionCount === 1;
  return requestConfirmation({
    title: isSingle
      ? 'Delete this suggestion?'
      : `Delete ${formatNumber(suggestionCount)} suggestions?`,
    message: isSingle
      ? 'Its conversation goes too, for you and for the sender. This cannot be undone.'
      : 'Their conversations go too, for you and for the senders. This cannot be undone.',
    confirmLabel: 'Delete',
    destructive: true,
  });
}
