import { use } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { DateRow, type DateRowProps } from '@app/ui/Row/DateRow';
import { SegmentedRow } from '@app/ui/Row/SegmentedRow';
import { SwitchRow, type SwitchRowProps } from '@app/ui/Row/SwitchRow';
import { TextFieldRow, type TextFieldRowProps } from '@app/ui/Row/TextFieldRow';
import type { SegmentedControlProps } from '@app/ui/SegmentedControl/SegmentedControl';

import { SubmitContext } from './SubmitContext';

/** A row's props, with the value and its handler replaced by a form field. */
type FieldProps<RowProps, Values extends FieldValues, Output> = Omit<
  RowProps,
  'value' | 'onChange'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** `deps` names the fields to validate again when this one changes. */
  rules?: { deps: FieldPath<Values> };
};

/** With `enterKeyHint="go"`, the return key submits the enclosing `FormScreen`. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...rowProps
}: FieldProps<TextFieldRowProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name, rules });
  const { submitForm } = use(SubmitContext);

  return (
    <TextFieldRow
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      isInvalid={fieldState.invalid}
      {...(rowProps.enterKeyHint === 'go' && { onSubmitEditing: submitForm })}
      {...rowProps}
    />
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...rowProps
}: FieldProps<DateRowProps, Values, Output>) {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <DateRow
      value={field.value}
      onChange={field.onChange}
      isInvalid={fieldState.invalid}
      {...rowProps}
    />
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...rowProps
}: FieldProps<SwitchRowProps, Values, Output>) {
  const { field } = useController({ control, name, rules });

  return (
    <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...rowProps
}: FieldProps<SegmentedControlProps<string | number>, Values, Output>) {
  const { field } = useController({ control, name, rules });

  return (
    <SegmentedRow value={field.value} onChange={field.onChange} {...rowProps} />
  );
}
