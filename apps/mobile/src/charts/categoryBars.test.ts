import { listCategoryBars } from './categoryBars';

test('categories past the limit are summed in the last bar', () => {
  const categories = [
    { category: null, count: 10 },
    { category: 'Pay', count: 3 },
    { category: 'Tools', count: 2 },
  ];

  expect(listCategoryBars(categories, 2)).toEqual([
    { label: 'No category', count: 10, percentage: 100 },
    { label: '2 others', count: 5, percentage: 50 },
  ]);
});
