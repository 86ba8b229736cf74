import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import {
  type BusinessSearch,
  RADIUS_OPTIONS_KM,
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

import { postcodeInputProps } from '../forms/postcodeForm';
import {
  getActiveDeviceOrigin,
  getSearchOptionsFormValues,
  searchOptionsFormSchema,
  type SearchOptionsFormValues,
} from '../forms/searchOptionsForm';
import { useDeviceOrigin } from '../hooks/useDeviceOrigin';
import { LocationFailureBanner } from './LocationFailureBanner';

interface SearchOptionsFormProps {
  preferences: SearchPreferences;
  onSubmit: (search: BusinessSearch) => void;
}

export function SearchOptionsForm({
  preferences,
  onSubmit,
}: SearchOptionsFormProps) {
  const { t } = useTranslation('businesses');
  const lookUpPostcode = usePostcodeLookup();
  const form = useForm({
    resolver: zodResolver(searchOptionsFormSchema),
    defaultValues: getSearchOptionsFormValues(preferences),
  });
  const { control } = form;
  const values = form.watch();
  const isUsingDevice = getActiveDeviceOrigin(values) !== null;
  const { locateDevice, isLocating, failure } = useDeviceOrigin(origin => {
    form.setValue('deviceOrigin', origin);
    form.setValue('postcode', '', { shouldDirty: true, shouldValidate: true });
  });

  const handleSubmit = async (validValues: SearchOptionsFormValues) => {
    const { filter, postcode } = validValues;
    const origin =
      getActiveDeviceOrigin(validValues) ??
      (await lookUpPostcode(postcode, filter));
    onSubmit({ ...filter, origin });
  };

  return (
    <FormScreen
      title={t('options.title')}
      form={form}
      submitLabel={t('origin.search')}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
      errorFieldName="postcode"
    >
      {failure && <LocationFailureBanner failure={failure} />}
      <FormCard
        control={control}
        fieldNames={['postcode']}
        title={t('options.location')}
        footer={t('origin.postcodeFooter')}
      >
        <TextField
          control={control}
          name="postcode"
          enterKeyHint="go"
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
          name="filter.radiusKm"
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
          values.filter.includeChains
            ? 'options.chainsIncluded'
            : 'options.chainsExcluded',
        )}
      >
        <SwitchField
          control={control}
          name="filter.requireMessaging"
          label={t('options.requireMessaging')}
        />
        <SwitchField
          control={control}
          name="filter.includeChains"
          label={t('options.includeChains')}
        />
      </Card>
    </FormScreen>
  );
}
