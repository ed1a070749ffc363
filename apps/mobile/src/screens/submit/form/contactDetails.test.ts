import { getContactDetailNote } from './contactDetails';

test.each([
  ['Write to sam.lee@northwind.example.', 'an email address'],
  ['Call 07700 900123 after five', 'a phone number'],
  ['+1 (415) 555-0142', 'a phone number'],
  ['06.39.98.12.34', 'a phone number'],
  ['Ring 555-0142', 'a phone number'],
  ['sam@example.com or +447700900123', 'an email address and a phone number'],
])('"%s" gets a note about %s', (text, expectedDetails) => {
  expect(getContactDetailNote(text)).toContain(`include ${expectedDetails},`);
});

test.each([
  'Stand-up has grown to 40 minutes.',
  'Stop using @channel. It wakes people up.',
  'Lunch@12.30 is too early',
  'The outage on 2027-01-09 14:30 was never explained',
  'Since 09.01.2027 14.30 the lift is broken',
  'No rise in 2024 2025 2026',
  'The band is 45000-60000 and the budget 1,250,000,000',
])('"%s" gets no note', (text) => {
  expect(getContactDetailNote(text)).toBeNull();
});
