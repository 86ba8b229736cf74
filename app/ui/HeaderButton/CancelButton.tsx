import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from './HeaderButton';

/** Closes the modal whose header contains it. */
export function CancelButton() {
  const { t } = useTranslation('common');
  const navigation = useNavigation();

  return <HeaderButton label={t('cancel')} onPress={navigation.goBack} />;
}
