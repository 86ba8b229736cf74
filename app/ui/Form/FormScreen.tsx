import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/ui/Banner/Banner';
import { HeaderButton } from '@app/ui/HeaderButton/HeaderButton';
import { ScrollScreen } from '@app/ui/Screen/ScrollScreen';

import { useDiscardConfirmation } from './useDiscardConfirmation';
import { CardRegistryContext, useErrorScrolling } from './useErrorScrolling';
import { SubmitLockContext } from './useSubmitLock';

interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** The form stays open if this rejects or calls `form.setError`. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** Leaves the screen after a successful submit. The default goes back. */
  onSubmitted?: () => void;
  /** Describes a rejection of `onSubmit`. */
  getErrorMessage?: (error: unknown) => string;
  /** Goes back without asking, for example once the edited record is deleted. */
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
  shouldClose = false,
  children,
}: FormScreenProps<Values, Output>) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting, isSubmitSuccessful, submitCount } =
    useFormState({ control: form.control });
  const { cardRegistry, scrollViewRef, contentRef, scrollToFirstError } =
    useErrorScrolling();
  const [lockCount, setLockCount] = useState(0);
  useDiscardConfirmation(isDirty && !isSubmitSuccessful && !shouldClose);

  const handleSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      form.setError('root', {
        message: getErrorMessage?.(error) ?? t('form.saveFailed'),
      });
    }
  });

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
      headerLeft={
        <HeaderButton label={t('cancel')} onPress={() => navigation.goBack()} />
      }
      headerRight={
        <HeaderButton
          isPrimary
          label={submitLabel ?? t('save')}
          isBusy={isSubmitting || isSubmitSuccessful || lockCount > 0}
          onPress={handleSubmit}
        />
      }
    >
      <View ref={contentRef} collapsable={false}>
        {errors.root?.message !== undefined && (
          <Banner
            icon="alert-circle"
            color="error"
            message={errors.root.message}
          />
        )}
        <CardRegistryContext value={cardRegistry}>
          <SubmitLockContext value={[lockCount, setLockCount]}>
            {children}
          </SubmitLockContext>
        </CardRegistryContext>
      </View>
    </ScrollScreen>
  );
}
