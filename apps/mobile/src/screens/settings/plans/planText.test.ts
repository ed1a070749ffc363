import { buildAccount, PLAN_LIMITS } from '../../../../test/factories';
import type { Plan, PlanFeature, Usage } from '../../../api/generated';
import { describeDowngrade, describeUsage, listPlanBenefits } from './planText';

const { free, pro, enterprise } = PLAN_LIMITS;

function buildAccountWithUsage(plan: Plan, usage: Partial<Usage>) {
  return buildAccount({ plan, usage: { ...buildAccount().usage, ...usage } });
}

describe('listPlanBenefits', () => {
  test('lists only what a plan adds to the lower one', () => {
    expect(listPlanBenefits(enterprise, pro)).toEqual([
      'Unlimited boxes, unlimited suggestions',
      'White-label, without our name',
      'API access for your integrations',
      'Dedicated support',
    ]);
  });

  test('ignores a feature that only a newer server defines', () => {
    const features = [...pro.features, 'unknown_feature' as PlanFeature];

    expect(listPlanBenefits({ ...pro, features }, free)).toEqual(listPlanBenefits(pro, free));
  });
});

describe('describeDowngrade', () => {
  test('states the new limit and only the features that are lost', () => {
    expect(describeDowngrade(buildAccount({ plan: 'enterprise' }), pro)).toBe(
      'You keep every box, link and suggestion. Your limit becomes 1,000 suggestions a month.\n\n' +
        'Our name appears on your boxes. API keys stop working.',
    );
  });

  test('warns that boxes above the new limit are deactivated', () => {
    const account = buildAccountWithUsage('pro', { boxCount: 2 });

    expect(describeDowngrade(account, free)).toContain('Every box except your oldest stops');
  });

  test('warns that the new monthly limit is already reached', () => {
    const account = buildAccountWithUsage('pro', { submissionCount: 50 });

    expect(describeDowngrade(account, free)).toContain('already reached');
  });
});

test.each([
  ['free', '1 of 1 box · 41 of 50 suggestions this month'],
  ['enterprise', '1 box · 41 suggestions this month'],
] as const)('the usage on %s is described as "%s"', (plan, expected) => {
  expect(describeUsage(buildAccountWithUsage(plan, { submissionCount: 41 }))).toBe(expected);
});
