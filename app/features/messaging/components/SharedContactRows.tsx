import { useTranslation } from 'react-i18next';

import { buildMailUrl, useOpenLink } from '@app/components/links';
import { buildPhoneUrl, formatPhoneNumber } from '@app/domain/phoneNumbers';
import type { Thread } from '@app/domain/threads';
import { ValueRow } from '@app/ui';

export function SharedContactRows({ thread }: { thread: Thread }) {
  const { t } = useTranslation('messaging', { keyPrefix: 'thread' });
  const openLink = useOpenLink();
  const { sharedPhone, sharedEmail } = thread;

  if (sharedPhone === null && sharedEmail === null) {
    return <ValueRow label={t('contact')} value={t('notShared')} />;
  }
  return (
    <>
      {sharedPhone !== null && (
        <ValueRow
          label={t('phone')}
          value={formatPhoneNumber(sharedPhone)}
          onPress={() =>
            openLink(buildPhoneUrl(sharedPhone), formatPhoneNumber(sharedPhone))
          }
        />
      )}
      {sharedEmail !== null && (
        <ValueRow
          label={t('email')}
          value={sharedEmail}
          onPress={() => openLink(buildMailUrl(sharedEmail), sharedEmail)}
        />
      )}
    </>
  );
}
