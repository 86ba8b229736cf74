import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { type Action, Button, Text } from '@app/ui';

interface ThreadNoticeProps {
  message: string;
  action?: Action;
}

export function ThreadNotice({ message, action }: ThreadNoticeProps) {
  return (
    <View style={styles.notice}>
      <Text variant="callout" color="secondaryText" isCentered>
        {message}
      </Text>
      {action && <Button variant="tinted" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
  },
});
