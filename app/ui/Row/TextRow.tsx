import type { ColorName } from '@app/theme';
import { Text } from '@app/ui/Text/Text';

import { RowContainer } from './RowContainer';

interface TextRowProps {
  text: string;
  label?: string;
  color?: ColorName;
}

/** A read-only paragraph. */
export function TextRow({ text, label, color }: TextRowProps) {
  return (
    <RowContainer>
      {label !== undefined && (
        <Text variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      <Text selectable color={color}>
        {text}
      </Text>
    </RowContainer>
  );
}
