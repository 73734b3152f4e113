import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { haptics } from '@/platform/haptics';
import { useCommon } from '@/platform/i18n';
import { Column, Row } from '../basics/flow';
import { Text } from '../basics/text';
import { size } from '../theme/tokens';
import { IconButton } from './button';

interface StepperProps {
  label: string;
  detail?: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  format?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  detail,
  value,
  min,
  max,
  step = 1,
  format = String,
  onChange,
}: StepperProps): ReactNode {
  const t = useCommon();
  const changeValue = (delta: number): void => {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    haptics.select();
    AccessibilityInfo.announceForAccessibility(format(nextValue));
    onChange(nextValue);
  };
  return (
    <Row role="group" aria-label={label} gap="xs">
      <Column gap={0} grow>
        <Text variant="bodyStrong">{label}</Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      <IconButton
        icon="minus"
        variant="tonal"
        label={t('action.decrease', { label })}
        disabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text variant="heading" center tabular aria-live="polite" style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        icon="plus"
        variant="tonal"
        label={t('action.increase', { label })}
        disabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: size.touch } });
