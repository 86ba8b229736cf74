import { Icon } from '@app/ui/Icon/Icon';

import { Row, type RowProps } from './Row';

const INDICATOR_ICONS = {
  checkbox: { checked: 'check-circle', unchecked: 'circle-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface ChoiceRowProps extends Omit<RowProps, 'trailing' | 'hasChevron'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isChecked, ...rowProps }: ChoiceRowProps) {
  const icons = INDICATOR_ICONS[role];

  return (
    <Row
      role={role}
      aria-checked={isChecked}
      trailing={
        <Icon
          name={isChecked ? icons.checked : icons.unchecked}
          color={isChecked ? 'accent' : 'gray'}
          size={24}
        />
      }
      hasChevron={false}
      {...rowProps}
    />
  );
}
