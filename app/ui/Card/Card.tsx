import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { spacing } from '@app/theme';
import { ErrorText } from '@app/ui/ErrorText/ErrorText';
import {
  SectionHeader,
  type SectionHeaderProps,
} from '@app/ui/SectionHeader/SectionHeader';
import { Text } from '@app/ui/Text/Text';

import { CardCell } from './CardCell';

export interface CardProps extends Pick<
  SectionHeaderProps,
  'detail' | 'action'
> {
  title?: string;
  titleSize?: SectionHeaderProps['size'];
  footer?: string;
  /** Null, undefined and repeated entries are skipped. */
  errors?: readonly (string | null | undefined)[];
  children: ReactNode;
}

export function Card({
  title,
  titleSize = 'small',
  detail,
  action,
  footer,
  errors = [],
  children,
}: CardProps) {
  const errorMessages = [...new Set(errors)].filter(
    message => typeof message === 'string',
  );
  const hasNotes = errorMessages.length > 0 || footer !== undefined;

  const notes = (
    <View style={styles.notes}>
      {errorMessages.map(message => (
        <ErrorText key={message} message={message} />
      ))}
      {footer !== undefined && (
        <Text variant="footnote" color="secondaryText">
          {footer}
        </Text>
      )}
    </View>
  );

  return (
    <View>
      {title !== undefined && (
        <SectionHeader
          title={title}
          size={titleSize}
          detail={detail}
          action={action}
        />
      )}
      <CardCell isFirst isLast footer={hasNotes && notes}>
        {children}
      </CardCell>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
