import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { lazyComponent } from '../basics/lazy-component';
import { Skeleton } from '../states/skeleton';
import { space } from '../theme/tokens';

const styles = StyleSheet.create({
  page: { flex: 1, padding: space.lg, paddingTop: space.xxxl + space.xl },
});

/** A route's screen. Its feature's code is loaded when it is first opened. */
export function lazyScreen<Module, Props extends object>(
  load: () => Promise<Module>,
  pick: (screens: Module) => ComponentType<Props>,
): ComponentType<Props> {
  return lazyComponent(
    load,
    pick,
    <SafeAreaView style={styles.page}>
      <Skeleton rows={4} />
    </SafeAreaView>,
  );
}
