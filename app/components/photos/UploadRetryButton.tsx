import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@app/data/hooks';
import { usePhoto } from '@app/data/inventory';
import { retrySync } from '@app/data/sync';
import { sizes, spacing, useTheme } from '@app/theme';
import { Icon, Text, Touchable } from '@app/ui';

/** Covers the bottom of a thumbnail whose upload failed. */
export function UploadRetryButton({ photoId }: { photoId: string }) {
  const { t } = useTranslation(['photos', 'common']);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const photo = usePhoto(photoId);

  if (photo?.uploadState !== 'failed') {
    return null;
  }

  return (
    <Touchable
      aria-label={t('retryUploadLabel')}
      onPress={() => dispatch(retrySync())}
      style={styles.target}
    >
      <View style={[styles.label, { backgroundColor: colors.notification }]}>
        <Icon name="alert-circle" color="onAccent" size={14} />
        <Text variant="badge" color="onAccent" maxFontSizeMultiplier={1.5}>
          {t('common:retry')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
  },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
});
