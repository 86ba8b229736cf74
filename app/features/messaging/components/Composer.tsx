import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { PhotoNotice, PhotoStrip, useAddPhotos } from '@app/components/photos';
import { MAX_MESSAGE_PHOTOS, MAX_TEXT_LENGTH } from '@app/domain/limits';
import { sizes, spacing, useTheme } from '@app/theme';
import { ErrorBanner, IconButton, TextInput } from '@app/ui';

import { useComposer } from '../hooks/useComposer';
import { CharacterCounter } from './CharacterCounter';

const COUNTER_MIN_LENGTH = MAX_TEXT_LENGTH - 200;

export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation(['messaging', 'errors', 'photos']);
  const { colors } = useTheme();
  const composer = useComposer(threadId);
  const { photos, bodyLength, errorMessage } = composer;
  const { addPhotos, isAdding, notice } = useAddPhotos({
    remainingCount: MAX_MESSAGE_PHOTOS - photos.length,
    limitMessage: t('errors:too_many_photos'),
    onAdd: composer.attachPhotos,
  });
  const canSend = composer.isValid && !isAdding;

  return (
    <>
      <PhotoNotice notice={notice} />
      {errorMessage !== null && <ErrorBanner message={errorMessage} />}
      {photos.length > 0 && (
        <View style={styles.photos}>
          <PhotoStrip
            photos={photos}
            canRemove
            onRemove={composer.removePhoto}
          />
        </View>
      )}
      {bodyLength >= COUNTER_MIN_LENGTH && (
        <CharacterCounter length={bodyLength} />
      )}
      <View style={styles.controls}>
        <IconButton
          icon="camera-outline"
          label={t('photos:addPhoto')}
          isBusy={isAdding}
          onPress={addPhotos}
        />
        <TextInput
          multiline
          aria-label={t('composer')}
          placeholder={t('composer')}
          value={composer.text}
          onChangeText={composer.setText}
          style={[styles.input, { backgroundColor: colors.fill }]}
        />
        <IconButton
          icon="arrow-up-circle"
          size={34}
          color={canSend ? 'accent' : 'gray'}
          label={t('send')}
          isDisabled={!canSend}
          onPress={composer.sendMessage}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photos: { paddingLeft: spacing.lg },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xxs,
    paddingHorizontal: 6,
  },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    // iOS ignores `paddingVertical` on a multiline input.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touchTarget / 2,
  },
});
