import { StyleSheet, View } from 'react-native';

import { formatDay } from '@app/components/threads';
import { useToday } from '@app/data/hooks';
import { spacing } from '@app/theme';
import { Text } from '@app/ui';

import type { TimelineEntry } from '../timeline';
import { MessageBubble } from './MessageBubble';
import { MessagePhotos } from './MessagePhotos';
import { MessageStatus } from './MessageStatus';

interface MessageRowProps {
  entry: TimelineEntry;
  participantName: string;
}

export function MessageRow({ entry, participantName }: MessageRowProps) {
  const today = useToday();

  return (
    <View style={[styles.row, entry.isOwn && styles.ownRow]}>
      {entry.isFirstOfDay && (
        <Text
          role="heading"
          variant="badge"
          color="secondaryText"
          style={styles.day}
        >
          {formatDay(entry.date, today)}
        </Text>
      )}
      {entry.photoIds.length > 0 && <MessagePhotos photoIds={entry.photoIds} />}
      {(entry.body !== '' || entry.isErased) && (
        <MessageBubble entry={entry} participantName={participantName} />
      )}
      {entry.status && (
        <View style={styles.status}>
          <MessageStatus status={entry.status} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  ownRow: { alignItems: 'flex-end' },
  day: { alignSelf: 'center', paddingVertical: spacing.sm },
  status: {
    maxWidth: '82%',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingBottom: 6,
  },
});
