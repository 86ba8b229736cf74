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

  // Back from the new thread leads to Messages, not through the search again.
  const handleSent = (threadId: string) => {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [
        {
          key: tabsRoute?.key,
          name: 'Tabs',
          params: { screen: 'MessagesTab' },
        },
        { name: 'Thread', params: { threadId } },
      ],
    });
  };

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
      onSent={handleSent}
    />
  );
}
