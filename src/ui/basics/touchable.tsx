import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. Null reads out the words inside. */
  label: string | null;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  label,
  onPress,
  style,
  role = 'button',
  ...rest
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label ?? undefined}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] } });
