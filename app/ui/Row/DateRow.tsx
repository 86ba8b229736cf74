import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { getToday } from '@app/domain/dates';
import { usePlatformServices } from '@app/platform';
import { sizes, spacing } from '@app/theme';
import { Button } from '@app/ui/Button/Button';
import { IconButton } from '@app/ui/IconButton/IconButton';

import { LabeledRow } from './LabeledRow';

export interface DateRowProps {
  label: string;
  /** A `YYYY-MM-DD` date, or null while none is set. */
  value: string | null;
  onChange: (value: string | null) => void;
  isOptional?: boolean;
  isInvalid?: boolean;
}

export function DateRow({
  label,
  value,
  onChange,
  isOptional = false,
  isInvalid = false,
}: DateRowProps) {
  const { t } = useTranslation('common');
  const { DateControl } = usePlatformServices();

  return (
    <LabeledRow label={label} isInvalid={isInvalid}>
      <View style={styles.controls}>
        {value === null ? (
          <Button
            variant="tinted"
            size="small"
            label={t('date.add')}
            aria-label={t('date.addLabel', { label })}
            onPress={() => onChange(getToday())}
          />
        ) : (
          <DateControl
            label={label}
            value={value}
            onChange={onChange}
            isInvalid={isInvalid}
          />
        )}
        {value !== null && isOptional && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label={t('date.clearLabel', { label })}
              color="secondaryText"
              size={18}
              onPress={() => onChange(null)}
            />
          </View>
        )}
      </View>
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the row's padding, which keeps the row at its usual height.
  controls: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -6,
  },
  clearButton: { marginRight: -spacing.md },
});
