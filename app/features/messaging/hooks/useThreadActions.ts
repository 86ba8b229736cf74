import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import {
  getParticipantName,
  useRole,
  useSetBlocked,
} from '@app/data/messaging';
import type { Thread } from '@app/domain/threads';
import {
  type Action,
  type SheetAction,
  useConfirmation,
  useSnackbar,
} from '@app/ui';

type ActionName =
  | 'viewBusiness'
  | 'changeSharing'
  | 'askAnotherBusiness'
  | 'block'
  | 'unblock'
  | 'report';

export function useThreadActions(
  thread: Thread,
): Record<ActionName, Action & SheetAction> {
  const { t } = useTranslation('messaging', { keyPrefix: 'menu' });
  const navigation = useNavigation();
  const role = useRole();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useSetBlocked(thread.id);
  const { id: threadId, businessId } = thread;

  const setBlocked = (isBlocked: boolean) =>
    mutate(isBlocked, {
      onError: error => showSnackbar(getErrorMessage(error)),
    });

  const handleBlock = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('blockTitle', { name: getParticipantName(thread, role) }),
      message: t('blockMessage'),
      confirmLabel: t('block'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setBlocked(true);
    }
  };

  return {
    viewBusiness: {
      label: t('viewBusiness'),
      onPress: () => navigation.navigate('BusinessProfile', { businessId }),
    },
    changeSharing: {
      label: t('sharing'),
      onPress: () => navigation.navigate('ThreadSharing', { threadId }),
    },
    askAnotherBusiness: {
      label: t('askAnotherBusiness'),
      onPress: () =>
        navigation.navigate('FindRepair', {
          itemId: thread.itemId ?? undefined,
          category: thread.itemSnapshot?.category,
          sourceThreadId: threadId,
        }),
    },
    block: { label: t('block'), onPress: handleBlock, isDestructive: true },
    unblock: {
      label: t('unblock'),
      onPress: () => setBlocked(false),
      isBusy: isPending,
    },
    report: {
      label: t('report'),
      onPress: () => navigation.navigate('ThreadReport', { threadId }),
      isDestructive: true,
    },
  };
}
