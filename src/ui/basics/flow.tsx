import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '../theme/tokens';

interface FlowProps extends ViewProps {
  gap?: Space | 0;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  grow?: boolean;
  wrap?: boolean;
}

function renderFlow(
  directionStyle: ViewStyle | null,
  { gap = 'md', align, justify, grow, wrap, style, ...viewProps }: FlowProps,
): ReactNode {
  const flowStyles = [
    directionStyle,
    gap !== 0 && gapStyles[gap],
    align && alignStyles[align],
    justify && justifyStyles[justify],
    grow && styles.grow,
    wrap && styles.wrap,
    style,
  ];
  return <View style={flowStyles} {...viewProps} />;
}

export function Column(props: FlowProps): ReactNode {
  return renderFlow(null, props);
}

export function Row(props: FlowProps): ReactNode {
  return renderFlow(styles.row, props);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const alignStyles = StyleSheet.create({
  baseline: { alignItems: 'baseline' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  'flex-start': { alignItems: 'flex-start' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});
