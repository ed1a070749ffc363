import { buildAccount, buildBox } from '../../../../test/factories';
import {
  type BoxForm,
  createBoxForm,
  getChangedFields,
  getValidColor,
  parseMaxSubmissions,
  toPreviewBox,
} from './boxForm';

const PRO_FEATURES = buildAccount({ plan: 'pro' }).limits.features;
const savedForm = createBoxForm(buildBox({ categories: ['Tools'], hasPassword: true }));

function getChanges(edits: Partial<BoxForm>, features = PRO_FEATURES) {
  return getChangedFields({ ...savedForm, ...edits }, savedForm, features);
}

describe('getChangedFields', () => {
  test('ignores edits that normalize to the saved value', () => {
    const edits = {
      question: ` ${savedForm.question}\n`,
      categories: { items: ['Tools'], text: 'tools' },
      slug: savedForm.slug.toUpperCase(),
    };

    expect(getChanges(edits)).toStrictEqual({});
  });

  test('keeps the saved slug when the field is emptied', () => {
    expect(getChanges({ slug: ' ' })).toStrictEqual({});
  });

  test('reads spaces and underscores in a slug as dashes', () => {
    expect(getChanges({ slug: ' Dev  Fest_2027 ' })).toStrictEqual({ slug: 'dev-fest-2027' });
  });

  test('trims a new password as the server does', () => {
    expect(getChanges({ password: ' abc   ' })).toStrictEqual({ password: 'abc' });
  });

  test('omits domains unless the email mode uses them', () => {
    const allowedDomains = { items: [], text: 'not a domain' };

    expect(getChanges({ emailMode: 'any', allowedDomains })).toStrictEqual({ emailMode: 'any' });
  });

  test('includes an empty domain list when the email mode starts to use it', () => {
    expect(getChanges({ emailMode: 'domains' })).toHaveProperty('allowedDomains', []);
  });

  test('omits the fields that the plan lacks', () => {
    expect(getChanges({ slug: 'our-team', brandColor: '#2F5FD0' }, [])).toStrictEqual({});
  });

  test('restores every field of a rejected edit', () => {
    const box = buildBox({ hasPassword: true, maxSubmissions: 10 });
    const fields = { slug: 'taken', password: null, maxSubmissions: null, blockedWords: ['idiot'] };

    const changes = getChangedFields(createBoxForm(box, fields), createBoxForm(box), PRO_FEATURES);

    expect(changes).toStrictEqual(fields);
  });
});

describe('parseMaxSubmissions', () => {
  test.each([
    [' ', null],
    [' 25 ', 25],
    ['1,000', 1_000],
    ['1.000', 1_000],
    ['1 000 000', 1_000_000],
    ['2.5', NaN],
    ['-3', NaN],
    ['1e3', NaN],
  ])('parses %j as %p', (text, expectedValue) => {
    expect(parseMaxSubmissions(text)).toBe(expectedValue);
  });
});

describe('getValidColor', () => {
  test.each([
    [' 2f5fd0 ', '#2F5FD0'],
    ['#0a7', '#00AA77'],
    ['#2F5F', null],
    ['', null],
  ])('parses %j as %j', (text, expectedColor) => {
    expect(getValidColor(text)).toBe(expectedColor);
  });
});

describe('toPreviewBox', () => {
  test('uses a logo that is picked but not uploaded', () => {
    const form = { ...savedForm, logo: { uri: 'file:///logo.png' } };

    expect(toPreviewBox(form, PRO_FEATURES).logoUrl).toBe('file:///logo.png');
  });

  test('drops a half-typed color', () => {
    expect(toPreviewBox({ ...savedForm, brandColor: '#2F' }, PRO_FEATURES).brandColor).toBeNull();
  });
});
