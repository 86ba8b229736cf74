import { Component, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useTheme } from '@app/theme';
import { ErrorState } from '@app/ui/ErrorState/ErrorState';

function ErrorFallback({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();

  return (
    <ScrollView
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={styles.content}
    >
      <ErrorState message={t('error.crashMessage')} onRetry={onRetry} />
    </ScrollView>
  );
}

export class ErrorBoundary extends Component<
  PropsWithChildren,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
