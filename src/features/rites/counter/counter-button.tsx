import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Column, Hero, Icon, makeStyles, radius, Row, space, Text, Touchable } from '@/ui';
import { GuideText } from '../guide-text';
import { RoundRing } from './round-ring';
import { getGuidanceKey, getSaiDestination, ROUND_COUNT, type CountedRiteId } from './rounds';
import { useCounterStrings } from './strings';

const MIN_RING_SIZE = 104;
const MAX_RING_SIZE = 300;
const COUNT_TO_RING_SIZE_RATIO = 0.56;

/** The count inside a ring that fills the space left by the surrounding text. */
function CountDial({ completedRounds }: { completedRounds: number }): ReactNode {
  const styles = useStyles();
  const [ringSize, setRingSize] = useState(MIN_RING_SIZE);
  const fontSize = ringSize * COUNT_TO_RING_SIZE_RATIO;

  function fitRing({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setRingSize(Math.min(layout.width, layout.height, MAX_RING_SIZE));
  }

  return (
    <View style={styles.dialArea} onLayout={fitRing}>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <RoundRing completedRounds={completedRounds} size={ringSize}>
          <Text
            variant="giant"
            color="onHero"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.2 }}
          >
            {completedRounds}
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
  const destination = riteId === 'sai' ? getSaiDestination(currentRound) : 'blackStone';
  const countLabel = t(riteId === 'sai' ? 'lengthsCompleted' : 'roundsCompleted', {
    completed: completedRounds,
  });
  const roundTitle = t(`headingTo.${destination}`, { number: currentRound });
  const guidance = t(`guidance.${getGuidanceKey(riteId, completedRounds)}`);
  const tapInstruction = t(`tapAt.${destination}`);
  return (
    <Touchable
      label={countLabel}
      accessibilityHint={isComplete ? guidance : `${roundTitle}. ${guidance} ${tapInstruction}`}
      aria-live="polite"
      onPress={onPress}
      style={styles.button}
    >
      <Hero style={styles.button}>
        <Text variant="heading" color="onHero" center>
          {countLabel}
        </Text>
        <CountDial completedRounds={completedRounds} />
        <Column gap="xs">
          <Text variant="title" color="heroGold" center>
            {isComplete ? t('complete') : roundTitle}
          </Text>
          <GuideText color="onHero" center>
            {guidance}
          </GuideText>
        </Column>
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
  centered: { alignItems: 'center', justifyContent: 'center' },
  instruction: { padding: space.md, borderRadius: radius.lg, backgroundColor: color.heroShade },
  instructionText: { flexShrink: 1 },
}));
