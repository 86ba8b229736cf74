import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@app/theme';

/** Gives content that is not a card, such as a button, the margins of a card. */
export function Section({ style, ...props }: ViewProps) {
  return <View style={[styles.section, style]} {...props} />;
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xl,
  },
});
