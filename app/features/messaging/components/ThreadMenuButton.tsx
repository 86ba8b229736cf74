import { useTranslation } from 'react-i18next';

import { useRole } from '@app/data/messaging';
import { isBlockedBy, type Thread } from '@app/domain/threads';
import { IconButton, useActionSheet } from '@app/ui';

import { useThreadActions } from '../hooks/useThreadActions';

interface ThreadMenuButtonProps {
  thread: Thread;
  /** Omits the actions that need the thread to exist on the server. */
  isPending: boolean;
}

export function ThreadMenuButton({ thread, isPending }: ThreadMenuButtonProps) {
  const { t } = useTranslation('messaging');
  const role = useRole();
  const showActionSheet = useActionSheet();
  const {
    viewBusiness,
    askAnotherBusiness,
    changeSharing,
    block,
    unblock,
    report,
  } = useThreadActions(thread);
  const isOwner = role === 'owner';
  const canBlock = !isPending && !thread.isClosed;

  const actions = [
    isOwner && viewBusiness,
    isOwner && askAnotherBusiness,
    isOwner && !isPending && changeSharing,
    canBlock && (isBlockedBy(thread, role) ? unblock : block),
    !isPending && report,
  ].filter(action => action !== false);

  return (
    <IconButton
      icon="dots-horizontal-circle-outline"
      label={t('menu.label')}
      isBusy={unblock.isBusy}
      onPress={() => showActionSheet({ actions })}
    />
  );
}
