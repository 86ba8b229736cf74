import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useAppDispatch, useToday } from '@app/data/hooks';
import {
  setFixPriority,
  useItemRepairs,
  useItemWarranties,
} from '@app/data/inventory';
import { getFixReason } from '@app/domain/fixAdvice';
import type { FixPriority, Item } from '@app/domain/records';
import { Card, IconTile, Row, SegmentedRow, useSnackbar } from '@app/ui';

import { getPriorityOptions, PRIORITY_ICONS } from '../priorities';

export function PriorityCard({ item }: { item: Item }) {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const warranties = useItemWarranties(item.id);
  const repairs = useItemRepairs(item.id);
  const reason = getFixReason({ item, warranties, repairs, today });
  const { mutate: changePriority } = useMutation({
    mutationFn: (fixPriority: FixPriority) =>
      dispatch(setFixPriority(item.id, fixPriority)),
    onError: error => showSnackbar(getErrorMessage(error)),
  });

  return (
    <Card>
      <Row
        leading={<IconTile {...PRIORITY_ICONS[item.fixPriority]} />}
        title={t(`priority.${item.fixPriority}`)}
        subtitle={
          reason
            ? t(`detail.reason.${reason}`)
            : t(`detail.priorityHint.${item.fixPriority}`)
        }
      />
      <SegmentedRow
        label={t('field.fixPriority')}
        options={getPriorityOptions()}
        value={item.fixPriority}
        onChange={changePriority}
      />
    </Card>
  );
}
