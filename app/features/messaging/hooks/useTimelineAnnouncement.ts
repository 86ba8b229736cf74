import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@app/data/hooks';
import { formatMessagePreview } from '@app/data/messaging';
import { useAnnouncement } from '@app/ui';

import type { TimelineEntry } from '../timeline';

/** Announces a message that arrives, and each delivery state of one that is sent. */
export function useTimelineAnnouncement(
  lastEntry: TimelineEntry | undefined,
  participantName: string,
): void {
  const { t } = useTranslation('messaging', { keyPrefix: 'message' });
  const isOnline = useIsOnline();
  const [initialEntryId] = useState(lastEntry?.id);

  function describeEntry(entry: TimelineEntry): string {
    if (entry.status?.type === 'unsent') {
      return t(isOnline ? 'sending' : 'offline');
    }
    return entry.status?.receipt
      ? t(entry.status.receipt)
      : t('label', {
          sender: participantName,
          body: formatMessagePreview(entry),
        });
  }

  useAnnouncement(
    lastEntry && lastEntry.id !== initialEntryId
      ? describeEntry(lastEntry)
      : undefined,
  );
}
