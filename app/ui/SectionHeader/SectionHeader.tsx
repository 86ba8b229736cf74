import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { type Action, Button } from '@app/ui/Button/Button';
import { Text } from '@app/ui/Text/Text';

export interface SectionHeaderProps {
  title: string;
  size?: 'small' | 'large';
  /** Shown at the trailing edge, such as a row count. */
  detail?: string | number;
  action?: Action;
}

export function SectionHeader({
  title,
  size = 'large',
  detail,
  action,
}: SectionHeaderProps) {
  const isLarge = size === 'large';

  return (
    <View style={[styles.header, styles[size]]}>
      <Text
        role="heading"
        variant={isLarge ? 'sectionHeader' : 'smallHeader'}
        color={isLarge ? 'text' : 'secondaryText'}
        style={styles.title}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant={isLarge ? 'body' : 'footnote'} color="secondaryText">
          {detail.toLocaleString('en-GB')}
        </Text>
      )}
      {action && <Button variant="tinted" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingBottom: 6,
  },
  small: { paddingHorizontal: spacing.xxl },
  large: { paddingHorizontal: spacing.xl },
  title: { flexShrink: 1 },
});
