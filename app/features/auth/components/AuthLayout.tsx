import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { spacing, type TextVariant } from '@app/theme';
import { Section, Text } from '@app/ui';

// Keeps the error text and the submit button above the keyboard.
const KEYBOARD_OFFSET = 140;

interface AuthLayoutProps {
  illustration: ReactNode;
  title: string;
  titleVariant?: TextVariant;
  message: string;
  children: ReactNode;
}

/** A centred page without a navigation header. */
export function AuthLayout({
  illustration,
  title,
  titleVariant = 'title',
  message,
  children,
}: AuthLayoutProps) {
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Section style={styles.introduction}>
          {illustration}
          <Text
            role="heading"
            variant={titleVariant}
            isCentered
            style={styles.title}
          >
            {title}
          </Text>
          <Text color="secondaryText" isCentered style={styles.message}>
            {message}
          </Text>
        </Section>
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.xl },
  introduction: { alignItems: 'center' },
  title: { marginTop: spacing.sm },
  message: { alignSelf: 'stretch' },
});
