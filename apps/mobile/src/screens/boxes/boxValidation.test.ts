import type { BoxInput } from '../../store/boxes';
import { validateBoxInput, validateChannelLabel } from './boxValidation';

function createDomains(count: number) {
  return Array.from({ length: count }, (_, index) => `school${index}.edu`);
}

describe('validateBoxInput', () => {
  it.each<[string, keyof BoxInput, unknown, unknown]>([
    ['minimum length', 'question', 'a'.repeat(5), 'a'.repeat(4)],
    ['maximum length in code points', 'question', '😀'.repeat(200), '😀'.repeat(201)],
    ['maximum length', 'description', 'a'.repeat(1_000), 'a'.repeat(1_001)],
    ['maximum count', 'categories', createDomains(10), createDomains(11)],
    ['maximum item length', 'categories', ['a'.repeat(30)], ['a'.repeat(31)]],
    ['minimum length', 'password', 'a'.repeat(6), 'a'.repeat(5)],
    ['maximum length', 'password', 'a'.repeat(128), 'a'.repeat(129)],
    ['minimum count', 'allowedDomains', createDomains(1), []],
    ['maximum count', 'allowedDomains', createDomains(50), createDomains(51)],
    ['format', 'allowedDomains', ['münchen.de'], ['localhost']],
    ['minimum', 'maxSubmissions', 1, 0],
    ['maximum', 'maxSubmissions', 1_000_000, 1_000_001],
    ['future time', 'expiresAt', '2999-01-01T00:00:00.000Z', '2020-01-01T00:00:00.000Z'],
    ['minimum length', 'slug', 'a-1', 'ab'],
    ['maximum length', 'slug', 'a'.repeat(40), 'a'.repeat(41)],
    ['alphabet', 'slug', 'our-team', 'our_team'],
    ['format', 'brandColor', '#2F5FD0', '#BLUE'],
    ['maximum count', 'blockedWords', createDomains(200), createDomains(201)],
    ['maximum item length', 'blockedWords', ['a'.repeat(60)], ['a'.repeat(61)]],
  ])('enforces the %s of %s', (_rule, field, validValue, invalidValue) => {
    expect(validateBoxInput({ [field]: validValue })).toEqual({});
    // joi's default messages start with the quoted field name.
    expect(validateBoxInput({ [field]: invalidValue })).toEqual({
      [field]: expect.stringMatching(/^[^"]/),
    });
  });

  test('accepts the removal of every optional setting', () => {
    const input = {
      description: '',
      password: null,
      maxSubmissions: null,
      expiresAt: null,
      brandColor: null,
    };

    expect(validateBoxInput(input)).toEqual({});
  });

  test('reports every invalid field at once', () => {
    expect(validateBoxInput({ question: '', password: '', maxSubmissions: NaN })).toEqual({
      question: 'Ask a question of at least 5 characters.',
      password: 'Use at least 6 characters.',
      maxSubmissions: 'Enter a whole number from 1 to 1,000,000.',
    });
  });

  test('names the entry that is not a domain', () => {
    const errors = validateBoxInput({ allowedDomains: ['example.edu', 'staff'] });

    expect(errors.allowedDomains).toContain('“staff”');
  });
});

describe('validateChannelLabel', () => {
  test.each([
    ['Intranet', undefined],
    ['  ', 'Give the channel a name.'],
    [' email ', 'This box already has a channel with that name.'],
    ['a'.repeat(31), 'Keep it to 30 characters.'],
  ])('maps %j to %j', (label, expectedMessage) => {
    expect(validateChannelLabel(label, ['Email'])).toBe(expectedMessage);
  });
});
