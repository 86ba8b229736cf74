import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { type ColorName, spacing, useTheme } from '@app/theme';
import { Text } from '@app/ui';

import type { TimelineEntry } from '../timeline';

interface MessageBubbleProps {
  entry: TimelineEntry;
  participantName: string;
}

export const BUBBLE_RADIUS = 18;

function getBubbleColors({ isErased, isOwn, status }: TimelineEntry): {
  background: ColorName;
  text: ColorName;
} {
  if (isErased) {
    return { background: 'card', text: 'secondaryText' };
  }
  if (status?.type === 'unsent') {
    return { background: 'accentTint', text: 'text' };
  }
  return isOwn
    ? { background: 'accentFill', text: 'onAccent' }
    : { background: 'card', text: 'text' };
}

export function MessageBubble({ entry, participantName }: MessageBubbleProps) {
  const { t } = useTranslation('messaging');
  const { colors } = useTheme();
  const { background, text } = getBubbleColors(entry);
  const body = entry.isErased ? t('messageErased') : entry.body;
  const sender = entry.isOwn ? t('message.you') : participantName;

  return (
    <View style={[styles.bubble, { backgroundColor: colors[background] }]}>
      <Text
        selectable
        aria-label={t('message.label', { sender, body })}
        color={text}
        style={entry.isErased && styles.erased}
      >
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: BUBBLE_RADIUS,
  },
  erased: { fontStyle: 'italic' },
});
