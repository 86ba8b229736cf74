import { useTranslation } from 'react-i18next';

import { Banner, Button, PlaceholderRows, Section, Text } from '@app/ui';

import { getWideningActions } from '../wideningActions';
import type { ResultsSectionProps } from './ResultsPlaceholder';

export function ResultsFooter({
  search,
  query,
  onSearchChange,
}: ResultsSectionProps) {
  const { t } = useTranslation(['businesses', 'common']);

  if (!query.hasNextPage) {
    return (
      <Section>
        <Text variant="footnote" color="secondaryText" isCentered>
          {t('results.end', { radiusKm: search.radiusKm })}
        </Text>
        {getWideningActions(search, onSearchChange).map(action => (
          <Button key={action.label} variant="plain" size="small" {...action} />
        ))}
      </Section>
    );
  }
  if (query.isPaused) {
    return (
      <Banner icon="cloud-off-outline" message={t('results.nextPageOffline')} />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <Banner
        icon="alert-circle"
        color="error"
        message={t('results.nextPageFailed')}
        action={{ label: t('common:tryAgain'), onPress: query.fetchNextPage }}
      />
    );
  }
  return <PlaceholderRows rowCount={2} />;
}
