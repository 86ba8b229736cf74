import { Keyboard, StyleSheet } from 'react-native';
import { useActionSheet as useExpoActionSheet } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, typography, useTheme } from '@app/theme';

export interface SheetAction {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

interface ActionSheetOptions {
  title?: string;
  actions: readonly SheetAction[];
}

/** Returns a function that shows `actions`, followed by Cancel. */
export function useActionSheet(): (options: ActionSheetOptions) => void {
  const { t } = useTranslation('common');
  const { showActionSheetWithOptions } = useExpoActionSheet();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return ({ title, actions }) => {
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title,
        options: [...actions.map(action => action.label), t('cancel')],
        cancelButtonIndex: actions.length,
        cancelButtonTintColor: colors.accent,
        destructiveButtonIndex: actions
          .filter(action => action.isDestructive)
          .map(action => actions.indexOf(action)),
        // iOS shows the system sheet and ignores the options below.
        useModal: true,
        showSeparators: true,
        separatorStyle: {
          height: StyleSheet.hairlineWidth,
          marginLeft: spacing.lg,
          backgroundColor: colors.separator,
        },
        destructiveColor: colors.error,
        textStyle: { ...typography.body, color: colors.text },
        titleTextStyle: { ...typography.sectionHeader, color: colors.text },
        containerStyle: {
          paddingTop: title ? 0 : spacing.sm,
          paddingBottom: insets.bottom + spacing.sm,
          borderTopLeftRadius: radii.card,
          borderTopRightRadius: radii.card,
          backgroundColor: colors.card,
        },
      },
      selectedIndex => {
        if (selectedIndex !== undefined) {
          actions[selectedIndex]?.onPress();
        }
      },
    );
  };
}
