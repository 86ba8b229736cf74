import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

interface RecordFormOptions<Values, Output> {
  schema: z.ZodType<Output, Values>;
  /** The values of a new record. */
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** The current values of the edited record, if there is one. */
  values: NoInfer<Values> | undefined;
}

/**
 * Unedited fields follow `values`, so that saving does not revert a change
 * that sync pulled while the form was open.
 */
export function useRecordForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  values,
}: RecordFormOptions<Values, Output>): UseFormReturn<Values, unknown, Output> {
  return useForm({
    resolver: zodResolver(schema),
    // Given both, the first render would show defaultValues.
    defaultValues: values ? undefined : defaultValues,
    values,
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
      keepIsSubmitSuccessful: true,
      keepSubmitCount: true,
    },
  });
}
