import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useUserScope } from '@app/data/hooks';

// A draft that cannot be stored is still in the composer, and Send reports the cause.
function ignoreStorageError(): void {}

/** The unsent text of a thread's composer, which survives a restart. */
export function useDraft(threadId: string): [string, (text: string) => void] {
  const { storage } = useUserScope();
  const [draft, setDraft] = useState<string | null>(null);
  const key = `messageDrafts/${threadId}`;

  useEffect(() => {
    storage
      .read(key, z.string())
      .then(storedDraft => setDraft(typedDraft => typedDraft ?? storedDraft))
      .catch(ignoreStorageError);
  }, [storage, key]);

  const updateDraft = (text: string) => {
    setDraft(text);
    const update = text
      ? storage.write({ [key]: text })
      : storage.remove([key]);
    update.catch(ignoreStorageError);
  };

  return [draft ?? '', updateDraft];
}
