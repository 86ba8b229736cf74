import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@app/api/errors';
import { useReportThread } from '@app/data/messaging';
import { MAX_TEXT_LENGTH } from '@app/domain/limits';
import type { ReportReason } from '@app/domain/threads';
import { i18n } from '@app/i18n';
import type { ScreenProps } from '@app/routes';
import {
  createTextSchema,
  FormCard,
  FormScreen,
  Icon,
  Row,
  TextField,
  useSnackbar,
} from '@app/ui';

const REASONS = [
  'spam',
  'harassment',
  'scam',
  'other',
] as const satisfies ReportReason[];

const reportSchema = z.object({
  reason: z.enum(REASONS, i18n.t('messaging:report.reasonRequired')),
  details: createTextSchema(
    i18n.t('messaging:report.details'),
    MAX_TEXT_LENGTH,
  ),
});

export function ThreadReportScreen({ route }: ScreenProps<'ThreadReport'>) {
  const { t } = useTranslation('messaging');
  const showSnackbar = useSnackbar();
  const { mutateAsync: reportThread } = useReportThread(route.params.threadId);
  const form = useForm({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const { control } = form;
  const { field: reasonField } = useController({ control, name: 'reason' });

  const handleSubmit = async ({
    reason,
    details,
  }: z.infer<typeof reportSchema>) => {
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
        {REASONS.map(reason => (
          <Row
            key={reason}
            role="radio"
            aria-checked={reason === reasonField.value}
            title={t(`report.reason.${reason}`)}
            trailing={
              reason === reasonField.value && (
                <Icon name="check" color="accent" />
              )
            }
            hasChevron={false}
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
