import type { ReactNode } from 'react';
import { View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { useIsLargeText } from '../theme/large-text';
import { makeStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import type { ChoiceProps } from './choice';

/** One choice among two to four short ones. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isLargeText && styles.wrap]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={selected}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" color={selected ? 'onAccent' : 'soft'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  track: {
    flexDirection: 'row',
    padding: space.xxs,
    borderRadius: size.control / 2,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  wrap: { flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: size.touch / 2,
  },
  selected: { backgroundColor: color.accent },
}));
