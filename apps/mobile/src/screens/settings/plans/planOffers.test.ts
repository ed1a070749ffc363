import { buildAccount } from '../../../../test/factories';
import { getSuggestedPlan, isDowngrade } from './planOffers';

test.each([
  ['free', undefined, 'pro'],
  ['free', 'boxLimit', 'pro'],
  ['free', 'apiAccess', 'enterprise'],
  ['pro', 'monthlyLimit', 'enterprise'],
  ['enterprise', undefined, 'enterprise'],
] as const)('on %s with the reason %s, the suggested plan is %s', (plan, reason, expected) => {
  expect(getSuggestedPlan(buildAccount({ plan }), reason)).toBe(expected);
});

test('only a lower plan is a downgrade', () => {
  const account = buildAccount({ plan: 'pro' });

  const downgrades = account.plans.filter(({ plan }) => isDowngrade(account, plan));

  expect(downgrades).toMatchObject([{ plan: 'free' }]);
});
