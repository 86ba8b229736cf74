import { useTranslation } from 'react-i18next';

import {
  CancelButton,
  PlaceholderRows,
  ScrollScreen,
  SectionHeader,
} from '@app/ui';

import { DateOrderChoice } from '../components/DateOrderChoice';
import { ImportInstructions } from '../components/ImportInstructions';
import { ImportPreviewList } from '../components/ImportPreviewList';
import { useImportFile } from '../hooks/useImportFile';

export function ImportScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'import' });
  const { state, pickFile } = useImportFile();

  if (state.status === 'parsed') {
    return (
      <ImportPreviewList
        fileName={state.fileName}
        preview={state.preview}
        onPickFile={pickFile}
      />
    );
  }

  return (
    <ScrollScreen title={t('title')} headerLeft={<CancelButton />}>
      {state.status === 'idle' && (
        <ImportInstructions error={state.error} onPickFile={pickFile} />
      )}
      {state.status === 'parsing' && (
        <>
          <SectionHeader size="small" title={t('parsing')} />
          <PlaceholderRows />
        </>
      )}
      {state.status === 'needsDateOrder' && (
        <DateOrderChoice onSelect={state.selectDateOrder} />
      )}
    </ScrollScreen>
  );
}
