import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

export interface Tab {
  label: string;
  icon: IconName;
  activeIcon: IconName;
  active: boolean;
  onPress(): void;
}

export const TabBar = memo(function TabBar({ tabs }: { tabs: Tab[] }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottom }]}>
      {tabs.map(({ label, icon, activeIcon, active, onPress }) => (
        <Touchable
          key={icon}
          role="tab"
          label={label}
          aria-selected={active}
          onPress={onPress}
          style={styles.tab}
        >
          <View style={[styles.pill, active && styles.active]}>
            <Icon name={active ? activeIcon : icon} size={24} color={active ? 'accent' : 'muted'} />
          </View>
          <Text
            variant="badge"
            color={active ? 'accent' : 'muted'}
            maxFontSizeMultiplier={1.15}
            numberOfLines={1}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ color, tint }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: color.line,
    backgroundColor: color.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: space.sm },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  active: { backgroundColor: tint.accent },
}));
