import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { radii, sizes, spacing, useTheme } from '@app/theme';
import { Card } from '@app/ui/Card/Card';
import { RowContainer } from '@app/ui/Row/RowContainer';

/** A card of rows in the shape of a `Row`, shown while a list loads. */
export function PlaceholderRows({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.fill };

  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      <Card>
        {Array.from({ length: rowCount }, (_, index) => (
          <RowContainer key={index} hasLeadingTile style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </View>
          </RowContainer>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
  },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '45%', height: 12, borderRadius: radii.pill },
  subtitle: { width: '70%', height: 10, borderRadius: radii.pill },
});
