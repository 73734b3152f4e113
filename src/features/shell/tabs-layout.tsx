import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { useMemo, type ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { TabBar } from '@/ui';

const TABS = [
  { route: 'index', key: 'home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  {
    route: 'quran',
    key: 'quran',
    icon: 'book-open-page-variant-outline',
    activeIcon: 'book-open-page-variant',
  },
  { route: 'prayer', key: 'prayer', icon: 'mosque-outline', activeIcon: 'mosque' },
  { route: 'trip', key: 'trip', icon: 'bag-suitcase-outline', activeIcon: 'bag-suitcase' },
  { route: 'me', key: 'me', icon: 'account-circle-outline', activeIcon: 'account-circle' },
] as const;

function AppTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const t = useCommon();
  const current = state.routes[state.index]?.name;
  const tabs = useMemo(
    () =>
      TABS.map(({ route, key, ...icons }) => ({
        ...icons,
        label: t(`tab.${key}`),
        active: route === current,
        onPress: () => navigation.navigate(route),
      })),
    [t, current, navigation],
  );
  return <TabBar tabs={tabs} />;
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <AppTabBar {...props} />}>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
