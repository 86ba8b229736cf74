import { useTranslation } from 'react-i18next';

import { useBusiness } from '@app/data/businesses';
import { useRequestContent } from '@app/data/messaging';
import type { ScreenProps } from '@app/routes';
import { HeaderButton, ScrollScreen } from '@app/ui';

import { QueryPlaceholder } from '../components/QueryPlaceholder';
import { RequestForm } from '../components/RequestForm';

export function ComposeRequestScreen({
  navigation,
  route,
}: ScreenProps<'ComposeRequest'>) {
  const { t } = useTranslation(['messaging', 'common']);
  const { businessId, itemId, sourceThreadId } = route.params;
  const businessQuery = useBusiness(businessId);
  const contentQuery = useRequestContent(sourceThreadId);

  if (!businessQuery.data || (sourceThreadId && !contentQuery.data)) {
    return (
      <ScrollScreen
        title={t('compose.title')}
        headerLeft={
          <HeaderButton
            label={t('common:cancel')}
            onPress={navigation.goBack}
          />
        }
      >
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
      initialContent={contentQuery.data}
      onSent={threadId => navigation.replace('Thread', { threadId })}
    />
  );
}
