export {
  chooseRole,
  confirmEmailChange,
  requestEmailChange,
  updateAccount,
} from './account';
export { useSession, useUnsyncedCounts, useUser } from './hooks';
export {
  deleteAccount,
  requestSignInCode,
  signOut,
  verifySignInCode,
} from './lifecycle';
export { persistSession } from './persistence';
