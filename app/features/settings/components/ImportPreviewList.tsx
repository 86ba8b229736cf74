import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { ItemRow } from '@app/components/items';
import { useAppDispatch } from '@app/data/hooks';
import type { ImportPreview } from '@app/data/imports';
import { importItems } from '@app/data/inventory';
import {
  ButtonRow,
  CancelButton,
  CardCell,
  ErrorBanner,
  HeaderButton,
  ListScreen,
  SectionHeader,
  useSnackbar,
} from '@app/ui';

import {
  type PreviewEntry,
  usePreviewEntries,
} from '../hooks/usePreviewEntries';
import { ImportProgressRow } from './ImportProgressRow';
import { ImportSummary } from './ImportSummary';
import { RejectedRow } from './RejectedRow';

interface ImportPreviewListProps {
  fileName: string;
  preview: ImportPreview;
  onPickFile: () => void;
}

export function ImportPreviewList({
  fileName,
  preview,
  onPickFile,
}: ImportPreviewListProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'import' });
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { entries, newItemCount } = usePreviewEntries(preview);
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => dispatch(importItems(preview, setProgress)),
    onSuccess: count => {
      showSnackbar(t('imported', { count }));
      navigation.navigate('Tabs', { screen: 'InventoryTab' }, { pop: true });
    },
  });

  function renderEntry({ item: entry }: { item: PreviewEntry }) {
    if (entry.type === 'header') {
      return <SectionHeader title={t(entry.section)} detail={entry.count} />;
    }
    return (
      <CardCell isFirst={entry.isFirst} isLast={entry.isLast}>
        {entry.type === 'item' ? (
          <ItemRow item={entry.item} {...entry.cover} />
        ) : (
          <RejectedRow rowError={entry.rowError} />
        )}
      </CardCell>
    );
  }

  return (
    <ListScreen
      title={t('title')}
      headerLeft={<CancelButton />}
      headerRight={
        newItemCount > 0 && (
          <HeaderButton
            isPrimary
            label={t('submit')}
            isBusy={isPending}
            onPress={mutate}
          />
        )
      }
      data={entries}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={
        <>
          {error && <ErrorBanner message={getErrorMessage(error)} />}
          <ImportSummary
            fileName={fileName}
            preview={preview}
            newItemCount={newItemCount}
          >
            {isPending ? (
              <ImportProgressRow progress={progress} />
            ) : (
              <ButtonRow label={t('pickAnotherFile')} onPress={onPickFile} />
            )}
          </ImportSummary>
        </>
      }
    />
  );
}
