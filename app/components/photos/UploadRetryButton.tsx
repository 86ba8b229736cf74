import { StyleSheet } from 'react-native';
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
      style={[styles.button, { backgroundColor: colors.scrim }]}
    >
      <Icon name="alert-circle" color="onScrim" size={14} />
      <Text variant="badge" color="onScrim" maxFontSizeMultiplier={1.5}>
        {t('common:retry')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
