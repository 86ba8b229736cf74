import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { type Action, Button } from '@app/ui/Button/Button';
import type { ColoredIcon } from '@app/ui/IconTile/IconTile';
import { Text } from '@app/ui/Text/Text';

import { Illustration } from './Illustration';

interface EmptyStateProps {
  /** One to five icons for the illustration, the main one first. */
  icons: readonly ColoredIcon[];
  title: string;
  message: string;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icons,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration icons={icons} />
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text
        variant="callout"
        style={styles.message}
        color="secondaryText"
        isCentered
      >
        {message}
      </Text>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="plain" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  message: { maxWidth: 320 },
  actions: {
    width: '100%',
    maxWidth: 280,
    gap: spacing.xs,
    marginTop: spacing.lg,
  },
});
