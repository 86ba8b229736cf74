import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { type Action, Button } from '@app/ui/Button/Button';
import {
  Introduction,
  type IntroductionProps,
} from '@app/ui/Introduction/Introduction';

interface EmptyStateProps extends Required<IntroductionProps> {
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  action,
  secondaryAction,
  ...introductionProps
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Introduction {...introductionProps} />
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xl,
  },
  actions: {
    width: '100%',
    maxWidth: 344,
    alignSelf: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
});
