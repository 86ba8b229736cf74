export {
  codeInputProps,
  codeSchema,
  displayNameInputProps,
  displayNameSchema,
  emailInputProps,
  emailSchema,
} from './accountFields';
