import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../theme/tokens';

interface FlowProps extends ViewProps {
  gap?: Space | 0;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: FlowProps): ReactNode {
  const layout = { gap: gap && space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && styles.grow, wrap && styles.wrap, style]} {...rest} />;
}

export function Row({ align = 'center', style, ...rest }: FlowProps): ReactNode {
  return <Column align={align} style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
