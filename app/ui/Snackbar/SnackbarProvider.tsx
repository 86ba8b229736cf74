import {
  createContext,
  type PropsWithChildren,
  use,
  useCallback,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { radii, spacing } from '@app/theme';
import { useAnnouncement } from '@app/ui/hooks/useAnnouncement';

type ShowSnackbar = (message: string) => void;

const TAB_BAR_CLEARANCE = 64;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [{ message, isVisible }, setState] = useState({
    message: '',
    isVisible: false,
  });
  const showSnackbar = useCallback<ShowSnackbar>(
    text => setState({ message: text, isVisible: true }),
    [],
  );
  const keyboardHeight = useKeyboardState(state => state.height);
  const isMotionReduced = useReducedMotion();
  useAnnouncement(isVisible ? message : undefined);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        key={message}
        visible={isVisible}
        duration={Snackbar.DURATION_SHORT}
        onDismiss={() => setState({ message, isVisible: false })}
        theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
        wrapperStyle={{ bottom: keyboardHeight }}
        style={styles.snackbar}
      >
        {message}
      </Snackbar>
    </SnackbarContext>
  );
}

/** An iOS modal covers the snackbar, so a modal that stays open shows its messages inline. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) {
    throw new Error('useSnackbar must be called inside UiProvider');
  }
  return showSnackbar;
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.lg,
    marginBottom: TAB_BAR_CLEARANCE,
    borderRadius: radii.card,
  },
});
