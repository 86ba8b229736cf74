import { useRef, useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { getErrorMessage } from '@app/api/errors';
import { useAppDispatch } from '@app/data/hooks';
import { enqueueMessage, useDraft } from '@app/data/messaging';
import { MAX_TEXT_LENGTH } from '@app/domain/limits';
import type { PhotoFile } from '@app/domain/records';
import { countCodePoints } from '@app/domain/text';
import { useDiscardConfirmation } from '@app/ui';

interface ComposerState {
  text: string;
  setText: (text: string) => void;
  photos: PhotoFile[];
  attachPhotos: (photos: PhotoFile[]) => void;
  removePhoto: (photoId: string) => void;
  bodyLength: number;
  isValid: boolean;
  sendMessage: () => Promise<void>;
  errorMessage: string | null;
}

/** The unsent message of a thread. */
export function useComposer(threadId: string): ComposerState {
  const dispatch = useAppDispatch();
  const [text, setText] = useDraft(threadId);
  const [photos, setPhotos] = useState<PhotoFile[]>([]);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isEnqueuingRef = useRef(false);
  const body = text.trim();
  const bodyLength = countCodePoints(body);
  const hasPhotos = photos.length > 0;

  // The text is persisted as a draft, but the photo files are removed on unmount.
  useDiscardConfirmation(hasPhotos);

  const sendMessage = async () => {
    // A second press can arrive before the render that disables the button.
    if (isEnqueuingRef.current) {
      return;
    }
    isEnqueuingRef.current = true;
    // Clearing after the write would also clear the text typed during it.
    setText('');
    try {
      await dispatch(
        enqueueMessage({ id: generateUuid(), threadId, body, photos }),
      );
      setPhotos([]);
      setErrorMessage(null);
    } catch (error) {
      setText(text);
      setErrorMessage(getErrorMessage(error));
    } finally {
      isEnqueuingRef.current = false;
    }
  };

  return {
    text,
    setText,
    photos,
    attachPhotos: addedPhotos =>
      setPhotos(current => [...current, ...addedPhotos]),
    removePhoto: photoId =>
      setPhotos(current => current.filter(({ id }) => id !== photoId)),
    bodyLength,
    isValid: (bodyLength > 0 || hasPhotos) && bodyLength <= MAX_TEXT_LENGTH,
    sendMessage,
    errorMessage,
  };
}
