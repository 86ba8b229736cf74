import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useUpdateBusiness } from '@app/data/businesses';
import type { Business } from '@app/domain/businesses';
import { Card, SwitchRow } from '@app/ui';

export function PauseCard({ business }: { business: Business }) {
  const { t } = useTranslation('businesses', { keyPrefix: 'listing' });
  const { mutate, variables, isPending, error } = useUpdateBusiness(
    business.id,
  );
  const pendingUpdate = isPending ? variables : undefined;
  const isPaused = pendingUpdate?.isPaused ?? business.isPaused;

  return (
    <Card
      footer={t(isPaused ? 'pausedFooter' : 'openFooter')}
      errors={[error && getErrorMessage(error)]}
    >
      <SwitchRow
        label={t('pause')}
        value={isPaused}
        isDisabled={isPending}
        onChange={value => mutate({ isPaused: value })}
      />
    </Card>
  );
}
