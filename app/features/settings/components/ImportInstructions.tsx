import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { OfflineBanner } from '@app/components/network';
import { Button, Card, ErrorBanner, Introduction, Row, Section } from '@app/ui';

const ILLUSTRATION_ICONS = [
  { icon: 'file-table-outline', color: 'green' },
  { icon: 'laptop', color: 'indigo' },
  { icon: 'shield-check-outline', color: 'blue' },
] as const;

interface ImportInstructionsProps {
  error: Error | null;
  onPickFile: () => void;
}

export function ImportInstructions({
  error,
  onPickFile,
}: ImportInstructionsProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'import' });

  return (
    <>
      {error ? (
        <ErrorBanner message={getErrorMessage(error)} />
      ) : (
        <OfflineBanner message={t('offline')} />
      )}
      <Introduction icons={ILLUSTRATION_ICONS} message={t('message')} />
      <Section>
        <Button label={t('pickFile')} onPress={onPickFile} />
      </Section>
      <Card title={t('sources')} footer={t('limits')}>
        <Row
          title={t('spreadsheet')}
          subtitle={t('spreadsheetDetail')}
          icon="table"
          iconColor="green"
        />
        <Row
          title={t('otherApp')}
          subtitle={t('otherAppDetail')}
          icon="swap-horizontal"
          iconColor="purple"
        />
      </Card>
    </>
  );
}
