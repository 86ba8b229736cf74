import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme';
import { AppLogo } from '@app/ui';

/** Matches the native launch screen while the stored session loads. */
export function LaunchScreen() {
  const { colors } = useTheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <AppLogo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
