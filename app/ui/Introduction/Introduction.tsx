import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import type { ColoredIcon } from '@app/ui/IconTile/IconTile';
import { Section } from '@app/ui/Section/Section';
import { Text } from '@app/ui/Text/Text';

import { Illustration } from './Illustration';

export interface IntroductionProps {
  /** One to five icons for the illustration, the main one first. */
  icons: readonly ColoredIcon[];
  title?: string;
  message: string;
}

/** An illustration and a sentence above a screen's cards or buttons. */
export function Introduction({ icons, title, message }: IntroductionProps) {
  return (
    <Section style={styles.section}>
      <Illustration icons={icons} />
      {title !== undefined && (
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
      )}
      <Text
        variant="callout"
        color="secondaryText"
        isCentered
        style={styles.message}
      >
        {message}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', paddingHorizontal: spacing.lg },
  message: { width: '100%', maxWidth: 320 },
});
