import { buildSuggestion } from '../../../../test/factories';
import { suggestionCommands } from '../suggestionCommands';
import { listBulkCommands } from './listBulkCommands';

const { markRead, markUnread, star, unstar, hide, restore } = suggestionCommands;

test('a uniform selection offers only the commands that change it', () => {
  const rows = [buildSuggestion({ read: true, starred: true, moderation: 'hidden' })];

  expect(listBulkCommands(rows)).toEqual({ primary: [markUnread, unstar, restore], secondary: [] });
});

test('a mixed selection offers both directions', () => {
  const rows = [
    buildSuggestion({ read: true, starred: true }),
    buildSuggestion({ read: false, starred: false }),
  ];

  expect(listBulkCommands(rows)).toEqual({
    primary: [markRead, star, hide],
    secondary: [markUnread, unstar],
  });
});

test('a flagged selection offers Restore before Hide', () => {
  const rows = [buildSuggestion({ read: false, starred: false, moderation: 'flagged' })];

  expect(listBulkCommands(rows)).toEqual({ primary: [markRead, star, restore], secondary: [hide] });
});
