import { getPrivacyFacts } from './privacyFacts';

test.each([
  ['off', []],
  ['any', ['The owner sees “verified”, never your email.']],
  ['domains', ['The owner sees “verified”, never your email. Only its domain is saved.']],
] as const)('emailMode %s has the email facts %j', (emailMode, expectedTexts) => {
  const texts = getPrivacyFacts(emailMode, false).map(({ text }) => text);

  expect(texts.filter((text) => text.includes('email'))).toEqual(expectedTexts);
});
