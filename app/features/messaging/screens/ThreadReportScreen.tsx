import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useReportThread } from '@app/data/messaging';
import type { ScreenProps } from '@app/routes';
import {
  ChoiceRow,
  FormCard,
  FormScreen,
  TextField,
  useSnackbar,
} from '@app/ui';

import {
  REPORT_REASONS,
  reportFormSchema,
  type ReportFormValues,
} from '../forms/reportForm';

export function ThreadReportScreen({ route }: ScreenProps<'ThreadReport'>) {
  const { t } = useTranslation('messaging');
  const showSnackbar = useSnackbar();
  const { mutateAsync: reportThread } = useReportThread(route.params.threadId);
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: '' },
  });
  const { control } = form;
  const { field: reasonField } = useController({ control, name: 'reason' });

  const handleSubmit = async ({ reason, details }: ReportFormValues) => {
    await reportThread({ reason, details: details || null });
    showSnackbar(t('report.sent'));
  };

  return (
    <FormScreen
      title={t('menu.report')}
      form={form}
      submitLabel={t('send')}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
    >
      <FormCard
        control={control}
        fieldNames={['reason']}
        title={t('report.reasonTitle')}
      >
        {REPORT_REASONS.map(reason => (
          <ChoiceRow
            key={reason}
            role="radio"
            isChecked={reason === reasonField.value}
            title={t(`report.reason.${reason}`)}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </FormCard>
      <FormCard
        control={control}
        fieldNames={['details']}
        footer={t('report.footer')}
      >
        <TextField
          control={control}
          name="details"
          label={t('report.details')}
          placeholder={t('report.detailsPlaceholder')}
          multiline
        />
      </FormCard>
    </FormScreen>
  );
}
