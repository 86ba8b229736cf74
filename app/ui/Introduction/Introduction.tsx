import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import { Illustration } from '@app/ui/EmptyState/Illustration';
import type { ColoredIcon } from '@app/ui/IconTile/IconTile';
import { Section } from '@app/ui/Section/Section';
import { Text } from '@app/ui/Text/Text';

interface IntroductionProps {
  icons: readonly ColoredIcon[];
  message: string;
}

/** An illustration and a sentence above a screen's cards. */
export function Introduction({ icons, message }: IntroductionProps) {
  return (
    <Section style={styles.section}>
      <Illustration icons={icons} />
      <Text variant="callout" color="secondaryText" isCentered>
        {message}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.xl },
});
