import { StyleSheet, View } from 'react-native';
import type { InfiniteQueryObserverBaseResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '@app/theme';
import { Button, Text } from '@app/ui';

export function OlderMessagesStatus({
  query,
}: {
  query: InfiniteQueryObserverBaseResult;
}) {
  const { t } = useTranslation('messaging', { keyPrefix: 'thread' });

  return (
    <View style={styles.container}>
      {query.isPaused ? (
        <Text variant="footnote" color="secondaryText" isCentered>
          {t('olderOffline')}
        </Text>
      ) : (
        <Button
          variant="plain"
          size="small"
          label={t('loadOlder')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
