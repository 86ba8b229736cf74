import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@app/routes';
import {
  HeaderButton,
  PlaceholderRows,
  ScrollScreen,
  SectionHeader,
} from '@app/ui';

import { DateOrderChoice } from '../components/DateOrderChoice';
import { ImportInstructions } from '../components/ImportInstructions';
import { ImportPreviewList } from '../components/ImportPreviewList';
import { useImportFile } from '../hooks/useImportFile';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation(['settings', 'common']);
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
    <ScrollScreen
      title={t('import.title')}
      headerLeft={
        <HeaderButton label={t('common:cancel')} onPress={navigation.goBack} />
      }
    >
      {state.status === 'idle' && (
        <ImportInstructions error={state.error} onPickFile={pickFile} />
      )}
      {state.status === 'parsing' && (
        <>
          <SectionHeader size="small" title={t('import.parsing')} />
          <PlaceholderRows />
        </>
      )}
      {state.status === 'needsDateOrder' && (
        <DateOrderChoice onSelect={state.selectDateOrder} />
      )}
    </ScrollScreen>
  );
}
