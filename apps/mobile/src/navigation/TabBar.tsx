import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';

import { BottomBar, BottomBarItem } from '../components';
import { formatCappedCount } from '../format/numbers';
import { useUnreadCount } from '../store/inboxCounts';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Boxes: Archive,
  Inbox,
  Analytics: ChartNoAxesColumn,
  Settings,
};

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const unreadCount = useUnreadCount();
  const badge = formatCappedCount(unreadCount);
  const unreadProps = unreadCount > 0 && { badge, 'aria-label': `Inbox, ${badge} unread` };
  const focusedOptions = descriptors[state.routes[state.index]?.key ?? '']?.options;
  return (
    <Animated.View style={focusedOptions?.tabBarStyle}>
      <BottomBar role="tablist">
        {state.routes.map((route, index) => (
          <BottomBarItem
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            icon={TAB_ICONS[route.name as keyof TabParams]}
            label={route.name}
            color={index === state.index ? 'tint' : 'textSecondary'}
            onPress={() => {
              // Lists listen for this event through useScrollToTop.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            {...(route.name === 'Inbox' && unreadProps)}
          />
        ))}
      </BottomBar>
    </Animated.View>
  );
}
