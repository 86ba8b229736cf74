import {
  createContext,
  type Dispatch,
  type SetStateAction,
  use,
  useEffect,
} from 'react';

export const SubmitLockContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/** Disables the enclosing form's submit button while a field is still producing its value. */
export function useSubmitLock(isLocked: boolean): void {
  const setLockCount = use(SubmitLockContext);

  useEffect(() => {
    if (!isLocked || !setLockCount) {
      return;
    }
    setLockCount(count => count + 1);
    return () => setLockCount(count => count - 1);
  }, [isLocked, setLockCount]);
}
