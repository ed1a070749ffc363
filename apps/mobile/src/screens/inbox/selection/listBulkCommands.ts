import type { Suggestion } from '../../../api/generated';
import { type SuggestionCommand, suggestionCommands } from '../suggestionCommands';

interface BulkCommands {
  /** One command for each of read state, star and moderation. */
  primary: SuggestionCommand[];
  /** The opposite commands, where the selection is mixed. */
  secondary: SuggestionCommand[];
}

/** Returns the commands that would change at least one of `rows`. */
export function listBulkCommands(rows: Suggestion[]): BulkCommands {
  const { markRead, markUnread, star, unstar, hide, restore } = suggestionCommands;
  const applicablePairs = [
    [rows.some((row) => !row.read) && markRead, rows.some((row) => row.read) && markUnread],
    [rows.some((row) => !row.starred) && star, rows.some((row) => row.starred) && unstar],
    [
      rows.some((row) => row.moderation !== 'visible') && restore,
      rows.some((row) => row.moderation !== 'hidden') && hide,
    ],
  ].map((pair) => pair.filter((command) => command !== false));
  return {
    primary: applicablePairs.flatMap((commands) => commands.slice(0, 1)),
    secondary: applicablePairs.flatMap((commands) => commands.slice(1)),
  };
}
