import { useEffect, useState } from 'react';
import { z } from 'zod';

import { useUserScope } from '@app/data/hooks';

// The text stays in the composer, and sending it reports the storage error.
function ignoreStorageError(): void {}

/** The unsent text of a thread's composer, which survives a restart. */
export function useDraft(threadId: string): [string, (text: string) => void] {
  const { storage, runExclusive } = useUserScope();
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
    // Without the lock, native writes can complete out of order.
    runExclusive(key, () =>
      text ? storage.write({ [key]: text }) : storage.remove([key]),
    ).catch(ignoreStorageError);
  };

  return [draft ?? '', updateDraft];
}
