import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@app/components/categories';
import { useRole } from '@app/data/messaging';
import { EmptyState } from '@app/ui';

interface EmptyThreadListProps {
  isFiltered: boolean;
  onClearFilter: () => void;
}

const ROLE_CONTENT = {
  owner: { icon: 'chat-outline', tab: 'FindRepairTab' },
  business: { icon: 'inbox-outline', tab: 'ListingTab' },
} as const;

export function EmptyThreadList({
  isFiltered,
  onClearFilter,
}: EmptyThreadListProps) {
  const { t } = useTranslation('messaging', { keyPrefix: 'list.empty' });
  const navigation = useNavigation();
  const role = useRole();
  const { icon, tab } = ROLE_CONTENT[role];

  return isFiltered ? (
    <EmptyState
      icons={[{ icon: 'check-all', color: 'green' }]}
      title={t('unread.title')}
      message={t('unread.message')}
      secondaryAction={{ label: t('unread.action'), onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icons={[
        { icon, color: 'blue' },
        CATEGORY_ICONS.bike,
        CATEGORY_ICONS.computer,
      ]}
      title={t(`${role}.title`)}
      message={t(`${role}.message`)}
      action={{
        label: t(`${role}.action`),
        onPress: () => navigation.navigate('Tabs', { screen: tab }),
      }}
    />
  );
}
