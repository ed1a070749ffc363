import { mergeDomains, mergePhrases } from './listInput';

describe('mergePhrases', () => {
  test.each([
    ['commas and semicolons', 'Pay, Office space;Tools,'],
    ['CRLF lines', 'Pay\r\n\r\n Office   space \r\nTools'],
    ['spreadsheet cells', 'Pay\tOffice space\tTools'],
    ['bullets', '• Pay\n- Office space\n* Tools'],
    ['numbered lines', '1. Pay\n2) Office space\n3. Tools'],
    ['Arabic and CJK commas', 'Pay، Office space、Tools'],
  ])('splits %s', (_name, text) => {
    expect(mergePhrases({ items: [], text })).toEqual(['Pay', 'Office space', 'Tools']);
  });

  test('keeps the first spelling of a repeated entry', () => {
    expect(mergePhrases({ items: ['Pay'], text: 'PAY, Tools, tools' })).toEqual(['Pay', 'Tools']);
  });

  test('keeps punctuation that belongs to an entry', () => {
    expect(mergePhrases({ items: [], text: 'c++\n1.5 days\n-ism' })).toEqual([
      'c++',
      '1.5 days',
      '-ism',
    ]);
  });
});

describe('mergeDomains', () => {
  test.each(['@Example.edu ', 'sam@example.edu', 'https://www.example.edu/', 'example.edu.'])(
    'reads %j as its domain',
    (text) => {
      expect(mergeDomains({ items: [], text })).toEqual(['example.edu']);
    },
  );

  test('also splits on spaces', () => {
    expect(mergeDomains({ items: ['a.edu'], text: 'b.edu  c.edu, A.edu' })).toEqual([
      'a.edu',
      'b.edu',
      'c.edu',
    ]);
  });
});
