import { getTurn, type Turn } from '@marhala/core/qibla';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '@/platform/announcement';
import { haptics } from '@/platform/haptics';
import type { Heading } from '@/platform/heading';
import { Banner, Column, Icon, makeStyles, radius, Row, space, Text, type IconName } from '@/ui';
import { CompassCase, CompassNeedle, CompassRose } from './compass-art';
import { useStrings } from './strings';
import { useRotationStyle } from './use-rotation-style';

/** Leaves room for the turn instruction on a short screen. */
const MAX_DIAL_TO_WINDOW_HEIGHT_RATIO = 0.46;

const TURN_ICONS: Record<Turn, IconName> = {
  left: 'arrow-left-top-bold',
  right: 'arrow-right-top-bold',
  aligned: 'check-circle',
};

function TurnInstruction({ turn }: { turn: Turn }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const isAligned = turn === 'aligned';
  const color = isAligned ? 'onAccent' : 'text';

  useAnnouncement(t(`turn.${turn}`));
  useEffect(() => {
    if (isAligned) haptics.success();
  }, [isAligned]);

  return (
    <Row justify="center" style={[styles.instruction, isAligned && styles.alignedInstruction]}>
      <Icon name={TURN_ICONS[turn]} size={28} color={color} />
      <Text aria-live="polite" variant="title" color={color} style={styles.instructionText}>
        {t(`turn.${turn}`)}
      </Text>
    </Row>
  );
}

export function Compass({ bearing, heading }: { bearing: number; heading: Heading }): ReactNode {
  const t = useStrings();
  const styles = useStyles();
  const maxWidth = useWindowDimensions().height * MAX_DIAL_TO_WINDOW_HEIGHT_RATIO;
  const roseRotation = useRotationStyle(-heading.degrees);
  const needleRotation = useRotationStyle(bearing - heading.degrees);
  const [previousTurn, setPreviousTurn] = useState<Turn>();
  const turn = getTurn(heading.degrees, bearing, previousTurn === 'aligned');
  if (turn !== previousTurn) setPreviousTurn(turn);
  // An uncalibrated compass must not confirm a direction.
  const isConfirmed = turn === 'aligned' && !heading.needsCalibration;

  return (
    <>
      <Column gap={0} align="center">
        <Icon name="triangle" size={20} color={isConfirmed ? 'accent' : 'outline'} />
        <View style={[styles.dial, isConfirmed && styles.alignedDial, { maxWidth }]}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <CompassCase />
          </View>
          <Animated.View aria-hidden style={[StyleSheet.absoluteFill, roseRotation]}>
            <CompassRose bearing={bearing} />
          </Animated.View>
          <Animated.View
            accessible
            role="img"
            aria-label={t('needle')}
            style={[StyleSheet.absoluteFill, needleRotation]}
          >
            <CompassNeedle />
          </Animated.View>
        </View>
      </Column>
      {heading.needsCalibration ? (
        <Banner
          tone="warning"
          icon="infinity"
          title={t('calibrate.title')}
          message={t('calibrate.message')}
        />
      ) : (
        <TurnInstruction turn={turn} />
      )}
    </>
  );
}

const useStyles = makeStyles(({ color, tint }) => ({
  dial: {
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: space.sm,
    borderColor: tint.gold,
  },
  alignedDial: { borderColor: color.accent },
  instruction: {
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: color.trim,
    backgroundColor: tint.gold,
  },
  alignedInstruction: { borderColor: color.accent, backgroundColor: color.accent },
  instructionText: { flexShrink: 1 },
}));
