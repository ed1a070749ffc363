import { countCharacters, getCounterProps, getExcessLengthError } from './text';

test.each([
  ['an emoji as one', '😀', 1],
  ['CRLF as one', 'a\r\nb', 3],
  ['no outer whitespace', ' a\n', 1],
])('the character count includes %s', (_name, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

test('text at the maximum length has no error', () => {
  expect(getExcessLengthError('abc', 3)).toBeNull();
});

test('the length error states the excess', () => {
  expect(getExcessLengthError('abcde', 3)).toBe('That is 2 characters too long.');
});

test('the counter has the danger color above the maximum length', () => {
  expect(getCounterProps('abcd', 3)).toEqual({ note: '4 / 3', noteColor: 'danger' });
});
