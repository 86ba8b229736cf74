import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { usePaperTheme } from '@app/theme';
import { SnackbarProvider } from '@app/ui/Snackbar/SnackbarProvider';

export function UiProvider({ children }: PropsWithChildren) {
  const paperTheme = usePaperTheme();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <ActionSheetProvider>
              <SnackbarProvider>{children}</SnackbarProvider>
            </ActionSheetProvider>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
