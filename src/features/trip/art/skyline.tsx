import type { City } from '@marhala/core/trip';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { art, space } from '@/ui';
import { Landmark } from './landmark';
import {
  ARCADE_PATH,
  BUILDING_PATHS,
  HILLS_PATH,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './skyline-paths';

const HERO_PADDING = space.lg + space.xs;

const Backdrop = memo(function Backdrop({ city }: { city: City }): ReactNode {
  return (
    <>
      <Path d={HILLS_PATH} fill={art.kiswah} opacity={0.16} />
      <Path d={BUILDING_PATHS[city]} fill={art.marble} opacity={0.3} />
      <Path d={ARCADE_PATH} fill={art.marble} fillRule="evenodd" opacity={0.36} />
    </>
  );
});

/** The last child of a `Hero`, drawn to its edges. `children` are SVG elements in the sky. */
export function Skyline({ city, children }: { city: City; children?: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={styles.bleed}>
      <View style={styles.scene}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
          <Backdrop city={city} />
          {children}
        </Svg>
      </View>
      <View style={styles.landmark}>
        <Landmark city={city} size={64} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bleed: { marginTop: -space.xs, marginHorizontal: -HERO_PADDING, marginBottom: -HERO_PADDING },
  scene: { width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT },
  landmark: { position: 'absolute', start: 0, end: 0, bottom: -5, alignItems: 'center' },
});
