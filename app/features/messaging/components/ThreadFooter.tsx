import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getParticipantName, useRole } from '@app/data/messaging';
import { getThreadAccess, type Thread } from '@app/domain/threads';
import { spacing, useTheme } from '@app/theme';

import { useThreadActions } from '../hooks/useThreadActions';
import { Composer } from './Composer';
import { ThreadNotice } from './ThreadNotice';

/** The composer, or the reason why `thread` accepts no messages. */
export function ThreadFooter({ thread }: { thread: Thread }) {
  const { t } = useTranslation('messaging', { keyPrefix: 'thread.access' });
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const role = useRole();
  const { askAnotherBusiness, unblock } = useThreadActions(thread);
  const access = getThreadAccess(thread, role);
  const ownerAction = role === 'owner' ? askAnotherBusiness : undefined;
  const paddingBottom = insets.bottom + spacing.sm;

  return (
    <View
      style={[styles.footer, { backgroundColor: colors.card, paddingBottom }]}
    >
      {access === 'open' ? (
        <Composer threadId={thread.id} />
      ) : (
        <ThreadNotice
          message={t(access, { name: getParticipantName(thread, role) })}
          action={access === 'blockedBySelf' ? unblock : ownerAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.sm },
});
