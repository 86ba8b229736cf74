import { useTranslation } from 'react-i18next';

import type { DateOrder } from '@app/data/imports';
import { Card, Introduction, Row } from '@app/ui';

const DATE_ORDERS: DateOrder[] = ['day_first', 'month_first'];

interface DateOrderChoiceProps {
  onSelect: (dateOrder: DateOrder) => void;
}

export function DateOrderChoice({ onSelect }: DateOrderChoiceProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'import.dateOrder' });

  return (
    <>
      <Introduction
        icons={[{ icon: 'calendar-question', color: 'orange' }]}
        message={t('message')}
      />
      <Card>
        {DATE_ORDERS.map(dateOrder => (
          <Row
            key={dateOrder}
            title={t(`${dateOrder}.title`)}
            subtitle={t(`${dateOrder}.example`)}
            onPress={() => onSelect(dateOrder)}
          />
        ))}
      </Card>
    </>
  );
}
