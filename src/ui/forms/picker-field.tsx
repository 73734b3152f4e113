import type { ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { FieldFrame, type FieldFrameProps } from './field-frame';

export interface PickerFieldProps extends Pick<FieldFrameProps, 'label' | 'help' | 'error'> {
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  ...frame
}: PickerFieldProps): ReactNode {
  const styles = useStyles();
  const t = useCommon();
  const shown = text || placeholder || t('action.choose');
  return (
    <FieldFrame {...frame}>
      <Touchable
        label={`${frame.label}: ${shown}`}
        onPress={onPress}
        style={[styles.box, Boolean(frame.error) && styles.wrong]}
      >
        {icon && <Icon name={icon} color="accent" />}
        <Text color={text ? 'text' : 'muted'} grow>
          {shown}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ color }) => ({
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: color.outline,
    backgroundColor: color.card,
  },
  wrong: { borderColor: color.danger, borderWidth: 2 },
}));
