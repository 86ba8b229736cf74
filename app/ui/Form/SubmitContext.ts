import { createContext, type Dispatch, type SetStateAction } from 'react';

interface SubmitControls {
  /** Undefined while the form cannot be submitted. */
  submitForm?: () => void;
  /** The number of active `useSubmitLock` calls. */
  lockCount: number;
  setLockCount: Dispatch<SetStateAction<number>>;
}

/** Provided by `FormScreen` to its fields. */
export const SubmitContext = createContext<SubmitControls>({
  lockCount: 0,
  setLockCount: () => {},
});
