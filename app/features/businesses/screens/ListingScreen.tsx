import { useTranslation } from 'react-i18next';

import { useUser } from '@app/data/session';
import type { ScreenProps } from '@app/routes';
import {
  Banner,
  HeaderButton,
  ScrollScreen,
  SectionHeader,
  useSnackbar,
} from '@app/ui';

import { BusinessDetails } from '../components/BusinessDetails';
import { BusinessQueryView } from '../components/BusinessQueryView';
import { PauseCard } from '../components/PauseCard';
import { useOwnBusiness } from '../hooks/useOwnBusiness';

export function ListingScreen({ navigation }: ScreenProps<'Listing'>) {
  const { t } = useTranslation(['businesses', 'common']);
  const { supportEmail } = useUser();
  const showSnackbar = useSnackbar();
  const query = useOwnBusiness();
  const editButton = query.data && (
    <HeaderButton
      label={t('common:edit')}
      onPress={() => navigation.navigate('ListingForm')}
    />
  );

  return (
    <ScrollScreen
      title={t('listing.title')}
      hasLargeTitle
      headerRight={editButton}
    >
      <BusinessQueryView query={query}>
        {business => (
          <>
            {business.active ? (
              <>
                <PauseCard business={business} />
                <SectionHeader title={t('listing.preview')} />
              </>
            ) : (
              <Banner
                icon="eye-off-outline"
                color="warning"
                message={t('listing.inactive', { supportEmail })}
              />
            )}
            <BusinessDetails
              business={business}
              onMessagePress={() => showSnackbar(t('listing.messageHint'))}
            />
          </>
        )}
      </BusinessQueryView>
    </ScrollScreen>
  );
}
