import {
  createContext,
  type Dispatch,
  type SetStateAction,
  use,
  useEffect,
} from 'react';

type LockCountState = [number, Dispatch<SetStateAction<number>>];

export const SubmitLockContext = createContext<LockCountState>([0, () => {}]);

/**
 * Disables the enclosing form's submit button while a field is still producing
 * its value. Returns whether any field of the form holds a lock.
 */
export function useSubmitLock(isLocked: boolean): boolean {
  const [lockCount, setLockCount] = use(SubmitLockContext);

  useEffect(() => {
    if (!isLocked) {
      return;
    }
    setLockCount(count => count + 1);
    return () => setLockCount(count => count - 1);
  }, [isLocked, setLockCount]);

  return lockCount > 0;
}
