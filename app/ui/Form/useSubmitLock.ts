import { use, useEffect } from 'react';

import { SubmitContext } from './SubmitContext';

/**
 * Disables the enclosing form's submit button while a field is still producing
 * its value. Returns whether any field of the form holds a lock.
 */
export function useSubmitLock(isLocked: boolean): boolean {
  const { lockCount, setLockCount } = use(SubmitContext);

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    setLockCount(count => count + 1);
    return () => setLockCount(count => count - 1);
  }, [isLocked, setLockCount]);

  return lockCount > 0;
}
