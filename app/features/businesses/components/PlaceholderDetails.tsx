import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@app/theme';
import { PlaceholderRows, Section } from '@app/ui';

import { AVATAR_SIZE } from './BusinessHeading';

/** The shape of `BusinessDetails`, shown while the business loads. */
export function PlaceholderDetails() {
  const { colors } = useTheme();
  const shapeStyle = { borderRadius: radii.pill, backgroundColor: colors.fill };

  return (
    <>
      <Section style={styles.heading}>
        <View style={[shapeStyle, styles.avatar]} />
        <View style={[shapeStyle, styles.name]} />
      </Section>
      <PlaceholderRows rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  avatar: { width: AVATAR_SIZE, height: AVATAR_SIZE },
  name: { width: '50%', height: 20 },
});
