import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useHeaderHeight } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueryPlaceholder, StaleDataBanner } from '@app/components/network';
import {
  getParticipantName,
  useMessages,
  useReadTracking,
  useRole,
} from '@app/data/messaging';
import {
  getThreadAccess,
  isReplyOverdue,
  type Thread,
} from '@app/domain/threads';
import { spacing } from '@app/theme';

import { useThreadActions } from '../hooks/useThreadActions';
import { buildTimeline } from '../timeline';
import { MessageList } from './MessageList';
import { PlaceholderBubbles } from './PlaceholderBubbles';
import { ThreadFooter } from './ThreadFooter';
import { ThreadHeaderCard } from './ThreadHeaderCard';
import { ThreadNotice } from './ThreadNotice';

export function Conversation({ thread }: { thread: Thread }) {
  const { t } = useTranslation('messaging', { keyPrefix: 'thread' });
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const role = useRole();
  const { askAnotherBusiness } = useThreadActions(thread);
  const { messages, queue, query } = useMessages(thread.id);
  useReadTracking(thread, messages, useIsFocused());

  const entries = useMemo(
    () => buildTimeline(thread, role, messages, queue),
    [thread, role, messages, queue],
  );
  const isOverdue =
    role === 'owner' &&
    getThreadAccess(thread, role) === 'open' &&
    isReplyOverdue(thread, Date.now());

  return (
    // The keyboard covers the bottom inset, which the footer has as padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - insets.bottom}
      style={styles.fill}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.header}
      >
        <View style={styles.headerContent}>
          {entries.length > 0 && <StaleDataBanner query={query} />}
          {thread.itemSnapshot && (
            <ThreadHeaderCard thread={thread} snapshot={thread.itemSnapshot} />
          )}
        </View>
      </ScrollView>
      {entries.length > 0 || query.isSuccess ? (
        <MessageList
          entries={entries}
          participantName={getParticipantName(thread, role)}
          query={query}
          footer={
            isOverdue ? (
              <ThreadNotice
                message={t('noReply')}
                action={askAnotherBusiness}
              />
            ) : null
          }
        />
      ) : (
        <ScrollView
          style={styles.fill}
          contentContainerStyle={styles.placeholder}
        >
          <QueryPlaceholder
            query={query}
            loadingContent={<PlaceholderBubbles />}
          />
        </ScrollView>
      )}
      <ThreadFooter thread={thread} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // At large text sizes the header scrolls, so that messages stay visible.
  header: { flexGrow: 0, maxHeight: '65%', marginBottom: spacing.sm },
  // Cancels the bottom margin that every card has.
  headerContent: { paddingTop: spacing.xs, marginBottom: -spacing.xl },
  placeholder: { flexGrow: 1 },
});
