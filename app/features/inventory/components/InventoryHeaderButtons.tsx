import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { spacing } from '@app/theme';
import { IconButton } from '@app/ui';

import { SYNC_SUMMARY_ICONS, useSyncSummary } from '../hooks/useSyncSummary';

export function InventoryHeaderButtons({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const summary = useSyncSummary();

  return (
    <View style={styles.buttons}>
      <IconButton
        label={t('sync.buttonLabel', { summary: t(`sync.summary.${summary}`) })}
        onPress={() => navigation.navigate('SyncStatus')}
        {...SYNC_SUMMARY_ICONS[summary]}
      />
      <IconButton
        icon="plus"
        size={30}
        label={t('list.addItem')}
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', paddingHorizontal: spacing.xs },
});
