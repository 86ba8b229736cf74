import { StyleSheet, View } from 'react-native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '@app/data/hooks';
import { spacing } from '@app/theme';
import { DateField, FormCard, TextField } from '@app/ui';

import type { ItemFormControl } from '../forms/itemForm';

export function PurchaseFields({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation('inventory');
  const today = useToday();
  const purchaseDate = useWatch({ control, name: 'purchaseDate' });
  const isFutureDate = purchaseDate !== null && purchaseDate > today;

  return (
    <FormCard
      control={control}
      fieldNames={['price.amount', 'price.currency', 'store']}
      title={t('itemForm.purchase')}
      footer={isFutureDate ? t('itemForm.futurePurchaseDate') : undefined}
    >
      <DateField
        control={control}
        name="purchaseDate"
        label={t('field.purchaseDate')}
        isOptional
      />
      <View style={styles.priceRow}>
        <View style={styles.amount}>
          <TextField
            control={control}
            name="price.amount"
            label={t('field.price')}
            placeholder={t('itemForm.optional')}
            inputMode="decimal"
            enterKeyHint="next"
          />
        </View>
        <View style={styles.currency}>
          <TextField
            control={control}
            name="price.currency"
            rules={{ deps: 'price' }}
            label={t('field.currency')}
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="next"
            selectTextOnFocus
          />
        </View>
      </View>
      <TextField
        control={control}
        name="store"
        label={t('field.store')}
        placeholder={t('itemForm.optional')}
        autoCapitalize="words"
        enterKeyHint="next"
      />
    </FormCard>
  );
}

const styles = StyleSheet.create({
  priceRow: { flexDirection: 'row' },
  amount: { flex: 1 },
  // The negative margin joins the separators of the two fields.
  currency: { flex: 1, marginLeft: -spacing.lg },
});
