import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';
import {
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
  get,
  useFormState,
} from 'react-hook-form';

import { Card, type CardProps } from '@app/ui/Card/Card';

import { CardRegistryContext, type ViewRef } from './useErrorScrolling';

interface FormCardProps<Values extends FieldValues, Output> extends CardProps {
  control: Control<Values, unknown, Output>;
  /** The fields whose errors appear under this card. */
  fieldNames: readonly FieldPath<Values>[];
}

export function FormCard<Values extends FieldValues, Output>({
  control,
  fieldNames,
  errors = [],
  ...cardProps
}: FormCardProps<Values, Output>) {
  const formState = useFormState({ control });
  const cardRegistry = use(CardRegistryContext);
  const cardRef = useRef<ViewRef>(null);
  const fieldErrors = fieldNames.map((name): FieldError | undefined =>
    get(formState.errors, name),
  );

  useEffect(() => {
    fieldNames.forEach(name => cardRegistry?.set(name, cardRef));
  }, [cardRegistry, fieldNames]);

  return (
    <View ref={cardRef} collapsable={false}>
      <Card
        errors={[...fieldErrors.map(error => error?.message), ...errors]}
        {...cardProps}
      />
    </View>
  );
}
