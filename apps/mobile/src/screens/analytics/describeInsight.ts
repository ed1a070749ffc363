import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import Reply from 'lucide-react-native/icons/reply';
import Tag from 'lucide-react-native/icons/tag';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';

import type { Insight } from '../../api/generated';
import { formatNumber, formatQuantity } from '../../format/numbers';
import type { InboxFilters } from '../../store/inboxFilters';

interface InsightDescription {
  icon: LucideIcon;
  title: string;
  caption: string;
  /** Selects the suggestions that the insight is about. */
  filters: Partial<InboxFilters>;
}

export function describeInsight(insight: Insight): InsightDescription {
  const { kind, count, oldestAgeDays } = insight;
  const category = insight.category ?? undefined;
  const quantity = formatQuantity(count, 'suggestion');
  const previousCount = formatNumber(insight.previousCount ?? 0);
  const countWithVerb = formatQuantity(count, 'is', 'are');
  switch (kind) {
    case 'category_rising':
      return {
        icon: TrendingUp,
        title: `“${category}” is rising`,
        caption: `${quantity}, up from ${previousCount}`,
        filters: { category },
      };
    case 'category_falling':
      return {
        icon: TrendingDown,
        title: `“${category}” is falling`,
        caption: `${quantity}, down from ${previousCount}`,
        // With a count of 0, the period's date filter would select nothing.
        filters: count > 0 ? { category } : { category, date: undefined },
      };
    case 'top_category':
      return {
        icon: Tag,
        title: `“${category}” comes up most`,
        caption: `${quantity} in this period`,
        filters: { category },
      };
    case 'awaiting_reply':
      return {
        icon: Reply,
        title: `${countWithVerb} waiting for a reply`,
        caption: oldestAgeDays
          ? `The oldest is ${formatQuantity(oldestAgeDays, 'day')} old`
          : 'Since today',
        filters: { awaitingReply: true },
      };
    case 'flagged':
      return {
        icon: Flag,
        title: `${countWithVerb} flagged`,
        caption: 'Check that nothing important is hidden',
        filters: { moderation: 'flagged' },
      };
  }
}
