/** The test logins of the dev server's seed data. */
export const SEEDED_OWNERS = {
  free: { email: 'council@riverside.example' },
  pro: { email: 'people@northwind.example' },
  enterprise: { email: 'team@harboursummit.example' },
};

/** Text at the product's limits. */
export const EXTREMES = {
  question:
    'What should we start, stop or continue doing so that everyone here can do their best work, '
      .repeat(3)
      .slice(0, 199) + '?',
  categories: Array.from({ length: 10 }, (_, index) => `Cross-team communication no. ${index}`),
  body: 'The review process is slow, and nobody knows who decides. '.repeat(35).slice(0, 2_000),
  unbrokenWord: 'Rindfleischetikettierungsüberwachungsaufgabenübertragungsgesetz'.slice(0, 60),
  arabicText: 'الاجتماعات الأسبوعية طويلة جداً، وأقترح أن نكتفي بنصف ساعة مع جدول أعمال واضح.',
};
