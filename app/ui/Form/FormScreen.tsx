import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import {
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '@app/ui/Banner/ErrorBanner';
import { CancelButton } from '@app/ui/HeaderButton/CancelButton';
import { HeaderButton } from '@app/ui/HeaderButton/HeaderButton';
import { ScrollScreen } from '@app/ui/Screen/ScrollScreen';

import { SubmitContext } from './SubmitContext';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import { CardRegistryContext, useErrorScrolling } from './useErrorScrolling';

export interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** The form stays open if this rejects or calls `form.setError`. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Leaves the screen after a successful submit. The default goes back. */
  onSubmitted?: () => void;
  /** Describes a rejection of `onSubmit`. */
  getErrorMessage?: (error: unknown) => string;
  /** The field that shows a rejection of `onSubmit`. The default is a banner. */
  errorFieldName?: FieldPath<Values>;
  /** Disables submitting, and is shown as the reason. */
  blockingError?: string;
  /** Goes back without the discard confirmation. */
  shouldClose?: boolean;
  children: ReactNode;
}

export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  onSubmitted,
  getErrorMessage,
  errorFieldName,
  blockingError,
  shouldClose = false,
  children,
}: FormScreenProps<Values, Output>) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful, submitCount } =
    useFormState({ control: form.control });
  const bannerMessage = blockingError ?? errors.root?.message;
  const { cardRegistry, scrollViewRef, contentRef, scrollToFirstError } =
    useErrorScrolling(bannerMessage);
  const [lockCount, setLockCount] = useState(0);
  const isBusy = isSubmitting || isSubmitSuccessful || lockCount > 0;
  const isBlocked = blockingError !== undefined;
  useDiscardConfirmation(isDirty && !isSubmitSuccessful && !shouldClose);

  const handleSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError(errorFieldName ?? 'root', {
        message: getErrorMessage?.(error) ?? t('form.saveFailed'),
      });
    }
  });
  const submitForm = isBusy || isBlocked ? undefined : handleSubmit;

  const handleSubmitSettled = useEffectEvent(() => {
    if (!isSubmitSuccessful) {
      scrollToFirstError(errors);
    } else if (onSubmitted) {
      onSubmitted();
    } else {
      navigation.goBack();
    }
  });

  // Navigation happens in effects, after the render that disables the discard confirmation.
  useEffect(() => {
    if (submitCount > 0) {
      handleSubmitSettled();
    }
  }, [submitCount]);

  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [shouldClose, navigation]);

  return (
    <ScrollScreen
      ref={scrollViewRef}
      title={title}
      headerLeft={<CancelButton />}
      headerRight={
        <HeaderButton
          isPrimary
          label={submitLabel ?? t('save')}
          isBusy={isBusy}
          isDisabled={isBlocked}
          onPress={handleSubmit}
        />
      }
    >
      <View ref={contentRef} collapsable={false}>
        {bannerMessage !== undefined && <ErrorBanner message={bannerMessage} />}
        <CardRegistryContext value={cardRegistry}>
          <SubmitContext value={{ submitForm, lockCount, setLockCount }}>
            {children}
          </SubmitContext>
        </CardRegistryContext>
      </View>
    </ScrollScreen>
  );
}
