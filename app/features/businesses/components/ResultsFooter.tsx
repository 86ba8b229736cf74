import { useTranslation } from 'react-i18next';

import { type Action, Button, Section, Text } from '@app/ui';

interface ResultsFooterProps {
  radiusKm: number;
  wideningActions: Action[];
}

/** Follows the last page of results. */
export function ResultsFooter({
  radiusKm,
  wideningActions,
}: ResultsFooterProps) {
  const { t } = useTranslation('businesses');

  return (
    <Section>
      <Text variant="footnote" color="secondaryText" isCentered>
        {t('results.end', { radiusKm })}
      </Text>
      {wideningActions.map(action => (
        <Button key={action.label} variant="plain" size="small" {...action} />
      ))}
    </Section>
  );
}
