import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@app/api/errors';
import {
  type BusinessSearch,
  RADIUS_OPTIONS_KM,
  searchFilterSchema,
  searchOriginSchema,
  type SearchPreferences,
  usePostcodeLookup,
} from '@app/data/businesses';
import {
  ButtonRow,
  Card,
  FormCard,
  FormScreen,
  SegmentedField,
  SwitchField,
  TextField,
} from '@app/ui';

import { useDeviceOrigin } from '../hooks/useDeviceOrigin';
import { MISSING_POSTCODE_MESSAGE, postcodeInputProps } from '../postcodeField';
import { LocationFailureBanner } from './LocationFailureBanner';

interface SearchOptionsFormProps {
  preferences: SearchPreferences;
  onSubmit: (search: BusinessSearch) => void;
}

// deviceOrigin applies while postcode is empty.
const formSchema = searchFilterSchema
  .extend({
    postcode: z.string().trim(),
    deviceOrigin: searchOriginSchema.nullable(),
  })
  .refine(
    ({ postcode, deviceOrigin }) => postcode !== '' || deviceOrigin !== null,
    {
      path: ['postcode'],
      error: MISSING_POSTCODE_MESSAGE,
    },
  );

type FormValues = z.infer<typeof formSchema>;

function getFormValues({ origin, ...filter }: SearchPreferences): FormValues {
  return origin?.type === 'postcode'
    ? { ...filter, postcode: origin.postcode, deviceOrigin: null }
    : { ...filter, postcode: '', deviceOrigin: origin };
}

export function SearchOptionsForm({
  preferences,
  onSubmit,
}: SearchOptionsFormProps) {
  const { t } = useTranslation('businesses');
  const lookUpPostcode = usePostcodeLookup();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: getFormValues(preferences),
  });
  const { control } = form;
  const values = useWatch({ control });
  const isUsingDevice =
    Boolean(values.deviceOrigin) && !values.postcode?.trim();
  const { locateDevice, isLocating, failure } = useDeviceOrigin(origin => {
    form.setValue('deviceOrigin', origin);
    form.setValue('postcode', '', { shouldDirty: true, shouldValidate: true });
  });

  async function handleSubmit({
    postcode,
    deviceOrigin,
    ...filter
  }: FormValues) {
    try {
      const origin =
        deviceOrigin && postcode === ''
          ? deviceOrigin
          : await lookUpPostcode(postcode, filter);
      onSubmit({ ...filter, origin });
    } catch (error) {
      form.setError('postcode', { message: getErrorMessage(error) });
    }
  }

  return (
    <FormScreen
      title={t('options.title')}
      form={form}
      submitLabel={t('origin.search')}
      onSubmit={handleSubmit}
    >
      {failure && <LocationFailureBanner failure={failure} />}
      <FormCard
        control={control}
        fieldNames={['postcode']}
        title={t('options.location')}
      >
        <TextField
          control={control}
          name="postcode"
          enterKeyHint="done"
          selectTextOnFocus
          {...postcodeInputProps}
        />
        <ButtonRow
          label={t(
            isUsingDevice ? 'origin.usingLocation' : 'origin.useLocation',
          )}
          icon={isUsingDevice ? 'check' : 'crosshairs-gps'}
          isBusy={isLocating}
          onPress={locateDevice}
        />
      </FormCard>
      <Card title={t('options.radius')}>
        <SegmentedField
          control={control}
          name="radiusKm"
          label={t('options.radius')}
          options={RADIUS_OPTIONS_KM.map(radiusKm => ({
            value: radiusKm,
            label: t('radius', { radiusKm }),
          }))}
        />
      </Card>
      <Card
        title={t('options.businesses')}
        footer={t(
          values.includeChains
            ? 'options.chainsIncluded'
            : 'options.chainsExcluded',
        )}
      >
        <SwitchField
          control={control}
          name="requireMessaging"
          label={t('options.requireMessaging')}
        />
        <SwitchField
          control={control}
          name="includeChains"
          label={t('options.includeChains')}
        />
      </Card>
    </FormScreen>
  );
}
