import { memo, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../basics/touchable';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** What a screen reader says of a card that can be pressed, in place of the words inside. */
  label?: string;
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, highlighted, style }: CardProps): ReactNode {
  const styles = useStyles();
  const look = [styles.card, highlighted && styles.highlighted, style];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable label={label ?? null} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

export const Divider = memo(function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
});

const useStyles = makeStyles(({ color, tint }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: color.line,
    backgroundColor: color.card,
  },
  highlighted: { borderColor: color.accent, backgroundColor: tint.accent },
  divider: { height: 1, backgroundColor: color.line },
}));
