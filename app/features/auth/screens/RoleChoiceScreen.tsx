import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import {
  displayNameFormSchema,
  displayNameInputProps,
} from '@app/components/accounts';
import { useAppDispatch } from '@app/data/hooks';
import { chooseRole, signOut } from '@app/data/session';
import type { ScreenProps } from '@app/routes';
import {
  AppLogo,
  Button,
  Card,
  FormCard,
  Row,
  Section,
  Spinner,
  TextField,
} from '@app/ui';

import { AuthLayout } from '../components/AuthLayout';

export function RoleChoiceScreen({ navigation }: ScreenProps<'RoleChoice'>) {
  const { t } = useTranslation('auth', { keyPrefix: 'roleChoice' });
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: '' },
  });
  const {
    mutate: chooseOwnerRole,
    isPending,
    error,
  } = useMutation({
    mutationFn: (displayName: string) =>
      dispatch(chooseRole({ role: 'owner', displayName })),
  });

  const handleOwnerPress = form.handleSubmit(({ displayName }) =>
    chooseOwnerRole(displayName),
  );
  const handleBusinessPress = form.handleSubmit(({ displayName }) =>
    navigation.navigate('InviteCode', { displayName }),
  );

  return (
    <AuthLayout
      illustration={<AppLogo size={76} />}
      title={t('title')}
      message={t('message')}
    >
      <FormCard
        control={form.control}
        fieldNames={['displayName']}
        footer={t('nameFooter')}
      >
        <TextField
          control={form.control}
          name="displayName"
          placeholder={t('namePlaceholder')}
          enterKeyHint="done"
          {...displayNameInputProps}
        />
      </FormCard>
      <Card title={t('question')} errors={[error && getErrorMessage(error)]}>
        <Row
          title={t('owner')}
          subtitle={t('ownerDetail')}
          icon="archive-outline"
          trailing={isPending && <Spinner />}
          isDisabled={isPending}
          onPress={handleOwnerPress}
        />
        <Row
          title={t('business')}
          subtitle={t('businessDetail')}
          icon="storefront-outline"
          iconColor="green"
          isDisabled={isPending}
          onPress={handleBusinessPress}
        />
      </Card>
      <Section>
        <Button
          variant="plain"
          size="small"
          label={t('signOut')}
          onPress={() => dispatch(signOut())}
        />
      </Section>
    </AuthLayout>
  );
}
