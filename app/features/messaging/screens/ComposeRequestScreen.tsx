import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@app/components/network';
import { useBusiness } from '@app/data/businesses';
import { useRequestContent } from '@app/data/messaging';
import type { ScreenProps } from '@app/routes';
import { CancelButton, ScrollScreen } from '@app/ui';

import { RequestForm } from '../components/RequestForm';

export function ComposeRequestScreen({
  navigation,
  route,
}: ScreenProps<'ComposeRequest'>) {
  const { t } = useTranslation('messaging');
  const { businessId, itemId, sourceThreadId } = route.params;
  const businessQuery = useBusiness(businessId);
  const contentQuery = useRequestContent(sourceThreadId);
  const isContentMissing = sourceThreadId !== undefined && !contentQuery.data;

  if (!businessQuery.data || isContentMissing) {
    return (
      <ScrollScreen title={t('compose.title')} headerLeft={<CancelButton />}>
        <QueryPlaceholder
          query={businessQuery.data ? contentQuery : businessQuery}
        />
      </ScrollScreen>
    );
  }
  return (
    <RequestForm
      business={businessQuery.data}
      itemId={itemId}
      sourceRequest={contentQuery.data}
      onSent={threadId => navigation.replace('Thread', { threadId })}
    />
  );
}
