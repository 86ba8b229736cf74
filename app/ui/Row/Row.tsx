import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactNode } from 'react';

import { type ColorName, spacing } from '@app/theme';
import { Icon, type IconName } from '@app/ui/Icon/Icon';
import { IconTile } from '@app/ui/IconTile/IconTile';
import { Text } from '@app/ui/Text/Text';

import { RowContainer, type RowContainerProps } from './RowContainer';

// With less width than this for the text, `trailing` wraps under it.
const MIN_TEXT_WIDTH = 88;

export interface RowProps extends Omit<
  RowContainerProps,
  'style' | 'hasLeadingTile'
> {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Truncates the title and the subtitle, which otherwise wrap. */
  numberOfLines?: number;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon tile, and has the same width. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A titled row, which navigates when it has `onPress`. Children go under the subtitle. */
export function Row({
  title,
  subtitle,
  subtitleColor = 'secondaryText',
  numberOfLines,
  icon,
  iconColor = 'blue',
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  children,
  ...containerProps
}: RowProps) {
  const { fontScale } = useWindowDimensions();
  const leadingTile =
    leading ?? (icon && <IconTile icon={icon} color={iconColor} />);

  return (
    <RowContainer
      onPress={onPress}
      hasLeadingTile={leadingTile !== undefined}
      style={styles.row}
      {...containerProps}
    >
      {leadingTile}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="rowTitle" numberOfLines={numberOfLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="footnote"
              color={subtitleColor}
              numberOfLines={numberOfLines}
            >
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" color="gray" />
        </View>
      )}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  // Cancels the blank space on both sides of the glyph.
  chevron: { marginHorizontal: -7 },
});
