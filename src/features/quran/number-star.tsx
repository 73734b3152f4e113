import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { starPath, Text, useTheme } from '@/ui';

const STAR_SIZE = 48;
const STAR_PATH = starPath(STAR_SIZE / 2, STAR_SIZE / 2, STAR_SIZE / 2 - 1);

export function NumberStar({ value }: { value: number }): ReactNode {
  const { color, tint } = useTheme();
  return (
    <View style={styles.container}>
      <Svg aria-hidden width={STAR_SIZE} height={STAR_SIZE}>
        <Path d={STAR_PATH} fill={tint.accent} stroke={color.accent} strokeOpacity={0.35} />
      </Svg>
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.1} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  value: { position: 'absolute' },
});
