import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, GradientPanel, Icon, radius, Ring, space, Text, Touchable } from '@/ui';
import { useStrings } from './strings';

interface TapCounterProps {
  count: number;
  repeatCount: number;
  onPress(): void;
}

export function TapCounter({ count, repeatCount, onPress }: TapCounterProps): ReactNode {
  const t = useStrings();
  const isComplete = count >= repeatCount;
  return (
    <Touchable
      label={t('counter.label', { value: count, total: repeatCount })}
      accessibilityHint={t('counter.tap')}
      onPress={onPress}
      style={styles.button}
    >
      <GradientPanel gradient="accent" style={styles.panel}>
        <Ring
          progress={count / repeatCount}
          size={60}
          stroke={5}
          color="heroGold"
          track="heroGlass"
        >
          <Icon name={isComplete ? 'check' : 'gesture-tap'} size={28} color="onHero" />
        </Ring>
        <Column gap={0} grow>
          <Text variant="headline" color="onHero" tabular selectable={false}>
            {count}
            <Text variant="heading" color="onHeroSoft">{` / ${repeatCount}`}</Text>
          </Text>
          <Text variant="caption" color="onHeroSoft" selectable={false} maxFontSizeMultiplier={1.3}>
            {t(isComplete ? 'recited' : 'counter.tap')}
          </Text>
        </Column>
      </GradientPanel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.pill,
  },
});
