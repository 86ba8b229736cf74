import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@app/data/messaging';
import { useUser } from '@app/data/session';
import type { TabParamList } from '@app/routes';
import { useTheme } from '@app/theme';
import { Icon } from '@app/ui';

import {
  BUSINESS_TABS,
  OWNER_TABS,
  type TabDefinition,
} from './tabDefinitions';
import { TabStack } from './TabStack';
import { useNotificationNavigation } from './useNotificationNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  const { t } = useTranslation('navigation');
  const { colors } = useTheme();
  const { role } = useUser();
  const unreadCount = useUnreadCount();
  useNotificationNavigation();

  function getTabOptions(tab: TabDefinition): BottomTabNavigationOptions {
    const title = t(tab.titleKey);
    const hasBadge = tab.name === 'MessagesTab' && unreadCount > 0;
    return {
      title,
      tabBarAccessibilityLabel: hasBadge
        ? t('tabWithUnread', { title, count: unreadCount })
        : title,
      tabBarBadge: hasBadge ? unreadCount : undefined,
      tabBarIcon: ({ focused, size }) => (
        <Icon
          name={focused ? tab.activeIcon : tab.icon}
          color={focused ? 'accent' : 'secondaryText'}
          size={size}
        />
      ),
    };
  }

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: { backgroundColor: colors.card },
      }}
    >
      {(role === 'business' ? BUSINESS_TABS : OWNER_TABS).map(tab => (
        <Tab.Screen key={tab.name} name={tab.name} options={getTabOptions(tab)}>
          {() => <TabStack initialRouteName={tab.initialRouteName} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
