export {
  codeFormSchema,
  displayNameFormSchema,
  displayNameInputProps,
  emailFormSchema,
  emailInputProps,
} from './accountFields';
export { CodeField } from './CodeField';
