import { buildBox, getIds } from '../../../test/factories';
import { sortBoxes } from './boxStates';

describe('sortBoxes', () => {
  test('orders by state, then by unread count, then newest first', () => {
    const boxes = [
      buildBox({ id: 'draft', status: 'draft' }),
      buildBox({ id: 'older', createdAt: '2026-01-01T00:00:00Z' }),
      buildBox({ id: 'full', effectiveState: 'full' }),
      buildBox({ id: 'unread', unreadCount: 2, createdAt: '2025-01-01T00:00:00Z' }),
      buildBox({ id: 'newer', createdAt: '2026-02-01T00:00:00Z' }),
    ];

    expect(getIds(sortBoxes(boxes))).toEqual(['unread', 'newer', 'older', 'full', 'draft']);
  });
});
