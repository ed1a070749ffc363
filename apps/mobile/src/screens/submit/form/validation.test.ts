import { EMPTY_DRAFT_FIELDS } from '../../../store/submitter/drafts';
import { validateFields } from './validation';

test.each([
  ['9 characters between spaces', `  ${'a'.repeat(9)}  `, 'Write at least 10 characters.'],
  ['10 characters', 'a'.repeat(10), null],
  ['2,000 emoji', '🙂'.repeat(2_000), null],
  ['2,000 characters with a CRLF', `a\r\n${'a'.repeat(1_998)}`, null],
  ['2,001 characters', 'a'.repeat(2_001), 'That is 1 character too long.'],
])('validates a body of %s', (_description, body, expectedError) => {
  expect(validateFields({ ...EMPTY_DRAFT_FIELDS, body }).body).toBe(expectedError);
});

test('rejects a name over 60 characters', () => {
  const errors = validateFields({ ...EMPTY_DRAFT_FIELDS, displayName: 'a'.repeat(62) });

  expect(errors.displayName).toBe('That is 2 characters too long.');
});
