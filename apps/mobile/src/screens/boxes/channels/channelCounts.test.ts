import { buildChannel } from '../../../../test/factories';
import { describeChannelCounts } from './channelCounts';

describe('describeChannelCounts', () => {
  test.each([
    [{ openCount: 0, submitCount: 0 }, 'Not opened yet'],
    [{ openCount: 12, submitCount: 0 }, '12 opens · under 5 sent'],
    [{ openCount: 1_880, submitCount: 70 }, '1,880 opens · 70+ sent'],
    [{ url: null }, 'Its link comes when you reconnect'],
  ])('describes %j as %j', (fields, expectedText) => {
    expect(describeChannelCounts({ ...buildChannel(), ...fields })).toBe(expectedText);
  });
});
