import type { ParseKeys } from 'i18next';

import type { StackParamList, TabParamList } from '@app/routes';
import type { IconName } from '@app/ui';

export interface TabDefinition {
  name: keyof TabParamList;
  initialRouteName: keyof StackParamList;
  titleKey: ParseKeys<'navigation'>;
  icon: IconName;
  activeIcon: IconName;
}

const SETTINGS_TAB: TabDefinition = {
  name: 'SettingsTab',
  initialRouteName: 'Settings',
  titleKey: 'settings',
  icon: 'cog-outline',
  activeIcon: 'cog',
};

export const OWNER_TABS: TabDefinition[] = [
  {
    name: 'InventoryTab',
    initialRouteName: 'Inventory',
    titleKey: 'inventory',
    icon: 'archive-outline',
    activeIcon: 'archive',
  },
  {
    name: 'FindRepairTab',
    initialRouteName: 'FindRepair',
    titleKey: 'findRepair',
    icon: 'map-marker-outline',
    activeIcon: 'map-marker',
  },
  {
    name: 'MessagesTab',
    initialRouteName: 'Messages',
    titleKey: 'messages',
    icon: 'chat-outline',
    activeIcon: 'chat',
  },
  SETTINGS_TAB,
];

export const BUSINESS_TABS: TabDefinition[] = [
  {
    name: 'MessagesTab',
    initialRouteName: 'Messages',
    titleKey: 'inbox',
    icon: 'inbox-outline',
    activeIcon: 'inbox',
  },
  {
    name: 'ListingTab',
    initialRouteName: 'Listing',
    titleKey: 'listing',
    icon: 'storefront-outline',
    activeIcon: 'storefront',
  },
  SETTINGS_TAB,
];
