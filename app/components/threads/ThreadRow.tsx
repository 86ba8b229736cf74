import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@app/components/categories';
import { useToday } from '@app/data/hooks';
import {
  formatMessagePreview,
  formatThreadTitle,
  isFailed,
  type ThreadListEntry,
  useRole,
} from '@app/data/messaging';
import {
  getThreadAccess,
  getUnreadCount,
  type Role,
} from '@app/domain/threads';
import { i18n } from '@app/i18n';
import { spacing } from '@app/theme';
import { CountBadge, IconTile, RowContainer, StatusText, Text } from '@app/ui';

import { formatListTimestamp } from './formatTimestamp';

const STATUS_PROPS = {
  failed: { icon: 'alert-circle', color: 'error' },
  queued: { icon: 'clock-outline' },
  closed: { icon: 'lock-outline' },
  blockedBySelf: { icon: 'cancel' },
  blockedByOther: { icon: 'cancel' },
} as const;

function getStatus(
  { thread, queue }: ThreadListEntry,
  role: Role,
): keyof typeof STATUS_PROPS | null {
  if (queue.length > 0) {
    return queue.some(isFailed) ? 'failed' : 'queued';
  }
  const access = getThreadAccess(thread, role);
  return access === 'open' ? null : access;
}

function formatPreview({ thread, queue }: ThreadListEntry, role: Role): string {
  const message = queue.at(-1) ?? thread.lastMessage;
  if (!message) {
    return i18n.t('messaging:list.noMessages');
  }
  const preview = formatMessagePreview(message);
  const isOwn = queue.length > 0 || thread.lastMessage?.senderRole === role;
  return isOwn ? i18n.t('messaging:list.ownPreview', { preview }) : preview;
}

export function ThreadRow({ entry }: { entry: ThreadListEntry }) {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const role = useRole();
  const today = useToday();
  const { thread, queue } = entry;

  const title = formatThreadTitle(thread, role);
  const preview = formatPreview(entry, role);
  const timestamp = formatListTimestamp(
    queue.at(-1)?.queuedAt ?? thread.lastMessageAt,
    today,
  );
  const status = getStatus(entry, role);
  const unreadCount = getUnreadCount(thread, role);
  const isUnread = unreadCount > 0;
  const labelParts = [
    title,
    isUnread && t('list.unreadCount', { count: unreadCount }),
    status && t(`list.status.${status}`),
    timestamp,
    preview,
  ];

  return (
    <RowContainer
      hasLeadingTile
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', { threadId: thread.id })}
      style={styles.row}
    >
      <IconTile {...CATEGORY_ICONS[thread.itemSnapshot?.category ?? 'other']} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text
            variant="rowTitle"
            style={[styles.text, isUnread && styles.unreadTitle]}
          >
            {title}
          </Text>
          <Text
            variant="footnote"
            color={isUnread ? 'accent' : 'secondaryText'}
          >
            {timestamp}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="footnote"
            color="secondaryText"
            numberOfLines={2}
            style={styles.text}
          >
            {preview}
          </Text>
          {isUnread && <CountBadge count={unreadCount} />}
        </View>
        {status && (
          <StatusText
            label={t(`list.status.${status}`)}
            {...STATUS_PROPS[status]}
          />
        )}
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  text: { flex: 1, minWidth: 0 },
  unreadTitle: { fontWeight: '700' },
});
