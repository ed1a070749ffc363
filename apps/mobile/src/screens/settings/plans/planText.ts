import type { Account, Plan, PlanFeature, PlanLimits } from '../../../api/generated';
import { formatDate } from '../../../format/dates';
import { formatNumber, formatQuantity } from '../../../format/numbers';
import { PLAN_NAMES } from '../../../format/plans';

export const SUPPORT_LEVELS: Partial<Record<Plan, string>> = {
  pro: 'Priority support',
  enterprise: 'Dedicated support',
};

/** `benefit` appears on a plan's card, and `loss` in the warning before a downgrade. */
const FEATURE_TEXTS: Record<PlanFeature, { benefit: string; loss: string }> = {
  advanced_analytics: {
    benefit: 'Full analytics and insights',
    loss: 'Analytics shows only counts and the trend.',
  },
  export: { benefit: 'CSV and PDF export', loss: 'Export stops.' },
  custom_slug: { benefit: 'Your own link', loss: 'You can no longer choose new links.' },
  branding: { benefit: 'Your colour and logo', loss: 'Your colour and logo are hidden.' },
  white_label: {
    benefit: 'White-label, without our name',
    loss: 'Our name appears on your boxes.',
  },
  api_access: { benefit: 'API access for your integrations', loss: 'API keys stop working.' },
};

/** Ignores features that a newer server lists and this release has no text for. */
function listAddedFeatures(limits: PlanLimits, lowerLimits: PlanLimits): PlanFeature[] {
  const knownFeatures = Object.keys(FEATURE_TEXTS) as PlanFeature[];
  return knownFeatures.filter(
    (feature) => limits.features.includes(feature) && !lowerLimits.features.includes(feature),
  );
}

function describeQuota({ maxBoxes, monthlySubmissions }: PlanLimits): string {
  const boxes = maxBoxes === null ? 'Unlimited boxes' : formatQuantity(maxBoxes, 'box', 'boxes');
  if (monthlySubmissions === null) return `${boxes}, unlimited suggestions`;
  return `${boxes}, ${formatQuantity(monthlySubmissions, 'suggestion')} a month`;
}

/** Lists what a plan adds to `lowerLimits`, the plan below it. */
export function listPlanBenefits(
  limits: PlanLimits,
  lowerLimits: PlanLimits | undefined,
): string[] {
  if (!lowerLimits) return [describeQuota(limits), 'Every privacy setting'];
  const featureBenefits = listAddedFeatures(limits, lowerLimits).map(
    (feature) => FEATURE_TEXTS[feature].benefit,
  );
  return [describeQuota(limits), ...featureBenefits].concat(SUPPORT_LEVELS[limits.plan] ?? []);
}

export function describeDowngrade(account: Account, limits: PlanLimits): string {
  const { maxBoxes, monthlySubmissions } = limits;
  const sentences = ['You keep every box, link and suggestion.'];
  if (maxBoxes !== null && account.usage.boxCount > maxBoxes) {
    sentences.push('Every box except your oldest stops accepting suggestions.');
  }
  if (monthlySubmissions !== null) {
    sentences.push(`Your limit becomes ${formatNumber(monthlySubmissions)} suggestions a month.`);
  }
  if (monthlySubmissions !== null && account.usage.submissionCount >= monthlySubmissions) {
    sentences.push('You have already reached that, so nothing new arrives until next month.');
  }
  const losses = listAddedFeatures(account.limits, limits).map(
    (feature) => FEATURE_TEXTS[feature].loss,
  );
  return `${sentences.join(' ')}\n\n${losses.join(' ')}`;
}

function describeUsedAmount(
  count: number,
  limit: number | null,
  singular: string,
  plural: string,
): string {
  const quantity = formatQuantity(limit ?? count, singular, plural);
  return limit === null ? quantity : `${formatNumber(count)} of ${quantity}`;
}

/** Returns, for example, "1 of 1 box · 41 of 50 suggestions this month". */
export function describeUsage({ usage, limits }: Account): string {
  const boxes = describeUsedAmount(usage.boxCount, limits.maxBoxes, 'box', 'boxes');
  const suggestions = describeUsedAmount(
    usage.submissionCount,
    limits.monthlySubmissions,
    'suggestion',
    'suggestions',
  );
  return `${boxes} · ${suggestions} this month`;
}

export function describeCurrentPlan({ plan, planRenewsAt }: Account): string {
  return planRenewsAt
    ? `${PLAN_NAMES[plan]} · renews ${formatDate(planRenewsAt)}`
    : PLAN_NAMES[plan];
}
