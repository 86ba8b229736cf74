export {
  codeFormSchema,
  codeInputProps,
  displayNameFormSchema,
  displayNameInputProps,
  emailFormSchema,
  emailInputProps,
} from './accountFields';
