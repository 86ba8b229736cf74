import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@app/components/network';
import { useUser } from '@app/data/session';
import { Introduction, ScrollScreen } from '@app/ui';

import { ExportCard } from '../components/ExportCard';

const ILLUSTRATION_ICONS = [
  { icon: 'tray-arrow-up', color: 'orange' },
  { icon: 'receipt-text-outline', color: 'blue' },
  { icon: 'image-outline', color: 'purple' },
] as const;

export function ExportScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'export' });
  const { role } = useUser();

  return (
    <ScrollScreen title={t('title')}>
      <OfflineBanner message={t('offline')} />
      <Introduction icons={ILLUSTRATION_ICONS} message={t('message')} />
      {role === 'owner' && <ExportCard format="csv" />}
      <ExportCard format="zip" />
    </ScrollScreen>
  );
}
