import { useTranslation } from 'react-i18next';

import type { RowError } from '@app/data/imports';
import { Row } from '@app/ui';

export function RejectedRow({ rowError }: { rowError: RowError }) {
  const { t } = useTranslation('settings', { keyPrefix: 'import' });
  const { row, column, value, code } = rowError;

  return (
    <Row
      title={
        column ? t('cellLocation', { row, column }) : t('rowLocation', { row })
      }
      subtitle={t(`rowErrors.${code}`, { value })}
      icon="alert-circle-outline"
      iconColor="red"
    />
  );
}
