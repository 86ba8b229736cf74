import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '@app/data/imports';
import { Card, Row } from '@app/ui';

interface ImportSummaryProps {
  fileName: string;
  preview: ImportPreview;
  newItemCount: number;
  /** The last row of the card. */
  children: ReactNode;
}

export function ImportSummary({
  fileName,
  preview: { items, ignoredColumns, ignoredSheets },
  newItemCount,
  children,
}: ImportSummaryProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'import' });
  const duplicateCount = items.length - newItemCount;
  const footer = [
    duplicateCount > 0 && t('duplicates', { count: duplicateCount }),
    ignoredColumns.length > 0 &&
      t('ignoredColumns', { names: ignoredColumns.join(', ') }),
    ignoredSheets.length > 0 &&
      t('ignoredSheets', { names: ignoredSheets.join(', ') }),
  ]
    .filter(Boolean)
    .join('\n');

  return (
    <Card footer={footer || undefined}>
      <Row
        title={fileName}
        subtitle={t('newItemCount', { count: newItemCount })}
        icon="file-table-outline"
        iconColor="green"
      />
      {children}
    </Card>
  );
}
