import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Column, Hero, Icon, makeStyles, radius, Row, space, Text, Touchable } from '@/ui';
import { GuideText } from '../guide-text';
import { RoundRing } from './round-ring';
import { getGuidanceKey, getSaiDirection, ROUND_COUNT, type CountedRiteId } from './rounds';
import { useCounterStrings } from './strings';

const MIN_RING_SIZE = 190;
const MAX_RING_SIZE = 300;

/** The count inside a ring that fills the space left by the surrounding text. */
function CountDial({ completedRounds }: { completedRounds: number }): ReactNode {
  const t = useCounterStrings();
  const styles = useStyles();
  const [ringSize, setRingSize] = useState(MIN_RING_SIZE);

  function fitRing({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setRingSize(Math.min(layout.width, layout.height, MAX_RING_SIZE));
  }

  return (
    <View style={styles.dialArea} onLayout={fitRing}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <RoundRing completedRounds={completedRounds} size={ringSize}>
          <Text variant="giant" color="onHero" maxFontSizeMultiplier={1}>
            {completedRounds}
          </Text>
          <Text
            variant="label"
            color="onHeroSoft"
            maxFontSizeMultiplier={1.2}
            center
            style={styles.dialCaption}
          >
            {t('outOfSeven')}
          </Text>
        </RoundRing>
      </View>
    </View>
  );
}

interface CounterButtonProps {
  riteId: CountedRiteId;
  completedRounds: number;
  onPress(): void;
}

/** One press target that holds the count, the direction and the current round's guidance. */
export function CounterButton({ riteId, completedRounds, onPress }: CounterButtonProps): ReactNode {
  const t = useCounterStrings();
  const styles = useStyles();
  const isComplete = completedRounds === ROUND_COUNT;
  const currentRound = completedRounds + 1;
  const unit = riteId === 'sai' ? 'length' : 'round';
  const destination =
    riteId === 'sai' && !isComplete ? getSaiDirection(currentRound).destination : undefined;
  const guidance = t(`guidance.${getGuidanceKey(riteId, completedRounds)}`);
  const tapInstruction = t(`tapAt.${destination ?? 'blackStone'}`);
  return (
    <Touchable
      label={t(`${unit}.completed`, { completed: completedRounds })}
      accessibilityHint={isComplete ? guidance : `${guidance} ${tapInstruction}`}
      aria-live="polite"
      onPress={onPress}
      style={styles.button}
    >
      <Hero style={styles.button}>
        <Column gap="xxs">
          <Text variant="title" color="onHero" center>
            {isComplete ? t('complete') : t(`${unit}.current`, { number: currentRound })}
          </Text>
          {destination && (
            <Text variant="headline" color="heroGold" center>
              {t(`direction.${destination}`)}
            </Text>
          )}
        </Column>
        <CountDial completedRounds={completedRounds} />
        <GuideText color="onHero" center>
          {guidance}
        </GuideText>
        {!isComplete && (
          <Row gap="sm" justify="center" style={styles.instruction}>
            <Icon name="gesture-tap" color="heroGold" />
            <Text variant="label" color="heroGold" style={styles.instructionText}>
              {tapInstruction}
            </Text>
          </Row>
        )}
      </Hero>
    </Touchable>
  );
}

const useStyles = makeStyles(({ color }) => ({
  button: { flexGrow: 1, userSelect: 'none' },
  dialArea: { flexGrow: 1, minHeight: MIN_RING_SIZE },
  dialCaption: { maxWidth: '62%', marginTop: -space.sm, marginBottom: space.lg },
  centered: { alignItems: 'center', justifyContent: 'center' },
  instruction: { padding: space.md, borderRadius: radius.lg, backgroundColor: color.heroShade },
  instructionText: { flexShrink: 1 },
}));
