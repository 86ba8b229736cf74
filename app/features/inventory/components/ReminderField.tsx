import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@app/domain/dates';
import { ButtonRow, Card, SwitchRow, useOpenSettingsAction } from '@app/ui';

import type { WarrantyFormControl } from '../forms/warrantyForm';
import type { ReminderState } from '../hooks/useReminderState';

interface ReminderFieldProps {
  control: WarrantyFormControl;
  state: ReminderState;
}

export function ReminderField({ control, state }: ReminderFieldProps) {
  const { t } = useTranslation('inventory');
  const settingsAction = useOpenSettingsAction();
  const { field } = useController({ control, name: 'reminder' });
  const isAvailable = state.type !== 'lifetime' && state.type !== 'tooLate';
  const footer =
    state.type === 'scheduled'
      ? t('warrantyForm.reminderState.scheduled', {
          date: formatDate(state.date),
        })
      : t(`warrantyForm.reminderState.${state.type}`);

  return (
    <Card footer={footer}>
      <SwitchRow
        label={t('warrantyForm.reminder')}
        value={field.value && isAvailable}
        onChange={field.onChange}
        isDisabled={!isAvailable}
      />
      {state.type === 'blocked' && <ButtonRow {...settingsAction} />}
    </Card>
  );
}
