import { useTranslation } from 'react-i18next';

import { parseHoursLine, splitHoursLines } from '@app/domain/businesses';
import { Card, TextRow, ValueRow } from '@app/ui';

export function HoursCard({ hoursText }: { hoursText: string }) {
  const { t } = useTranslation('businesses');
  const lines = splitHoursLines(hoursText).map(parseHoursLine);

  return (
    lines.length > 0 && (
      <Card title={t('profile.hours')}>
        {lines.map(({ label, times }, index) =>
          times ? (
            <ValueRow key={index} label={label} value={times} />
          ) : (
            <TextRow key={index} text={label} />
          ),
        )}
      </Card>
    )
  );
}
