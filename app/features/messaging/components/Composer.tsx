import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { getErrorMessage } from '@app/api/errors';
import { PhotoNotice, PhotoStrip, useAddPhotos } from '@app/components/photos';
import { useAppDispatch } from '@app/data/hooks';
import { enqueueMessage, useDraft } from '@app/data/messaging';
import { MAX_MESSAGE_PHOTOS, MAX_TEXT_LENGTH } from '@app/domain/limits';
import type { PhotoFile } from '@app/domain/records';
import { countCodePoints } from '@app/domain/text';
import { sizes, spacing, useTheme } from '@app/theme';
import { Banner, IconButton, TextInput } from '@app/ui';

import { CharacterCounter } from './CharacterCounter';

const COUNTER_MIN_LENGTH = MAX_TEXT_LENGTH - 200;

export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation(['messaging', 'errors', 'photos']);
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useDraft(threadId);
  const [photos, setPhotos] = useState<PhotoFile[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isEnqueuingRef = useRef(false);
  const { addPhotos, isAdding, notice } = useAddPhotos({
    remainingCount: MAX_MESSAGE_PHOTOS - photos.length,
    limitMessage: t('errors:too_many_photos'),
    onAdd: addedPhotos => setPhotos(current => [...current, ...addedPhotos]),
  });

  const body = draft.trim();
  const length = countCodePoints(body);
  const canSend =
    (length > 0 || photos.length > 0) && length <= MAX_TEXT_LENGTH && !isAdding;

  const handleSend = async () => {
    // A second press can arrive before the render that disables the button.
    if (isEnqueuingRef.current) {
      return;
    }
    isEnqueuingRef.current = true;
    try {
      await dispatch(
        enqueueMessage({ id: generateUuid(), threadId, body, photos }),
      );
      setDraft('');
      setPhotos([]);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isEnqueuingRef.current = false;
    }
  };

  return (
    <>
      <PhotoNotice notice={notice} />
      {errorMessage !== null && (
        <Banner icon="alert-circle" color="error" message={errorMessage} />
      )}
      {photos.length > 0 && (
        <View style={styles.photos}>
          <PhotoStrip
            photos={photos}
            canRemove
            onRemove={photoId =>
              setPhotos(photos.filter(({ id }) => id !== photoId))
            }
          />
        </View>
      )}
      {length >= COUNTER_MIN_LENGTH && <CharacterCounter length={length} />}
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
          value={draft}
          onChangeText={setDraft}
          style={[styles.input, { backgroundColor: colors.fill }]}
        />
        <IconButton
          icon="arrow-up-circle"
          size={34}
          color={canSend ? 'accent' : 'gray'}
          label={t('send')}
          isDisabled={!canSend}
          onPress={handleSend}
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
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: 11,
    paddingBottom: 11,
    borderRadius: sizes.touchTarget / 2,
  },
});
