import { listCategoryBars } from './categoryBars';

test('bars are scaled to the largest category', () => {
  const categories = [
    { category: null, count: 10 },
    { category: 'Pay', count: 3 },
  ];

  expect(listCategoryBars(categories)).toEqual([
    { label: 'No category', count: 10, percentage: 100 },
    { label: 'Pay', count: 3, percentage: 30 },
  ]);
});
