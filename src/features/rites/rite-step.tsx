import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { DuaCard } from '@/features/duas';
import { useLanguage } from '@/platform/i18n';
import { Card, Column, Row, size, space, starPath, Text, useTheme } from '@/ui';
import type { RiteStep } from './content/types';
import { GuideText } from './guide-text';
import { useStrings } from './strings';

const STAR_RADIUS = size.touch / 2;
const STAR_PATH = starPath(STAR_RADIUS, STAR_RADIUS, STAR_RADIUS);

function StepNumber({ value }: { value: number }): ReactNode {
  const { color } = useTheme();
  return (
    <View style={styles.stepNumber}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size.touch} height={size.touch}>
          <Path d={STAR_PATH} fill={color.accent} />
        </Svg>
      </View>
      <Text variant="heading" color="onAccent" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
    </View>
  );
}

export function RiteStepView({
  step,
  stepNumber,
}: {
  step: RiteStep;
  stepNumber: number;
}): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  return (
    <Column style={styles.step}>
      <Row>
        <StepNumber value={stepNumber} />
        <Text role="heading" aria-level={3} variant="title" grow>
          {step.title[language]}
        </Text>
      </Row>
      <GuideText>{step.text[language]}</GuideText>
      {step.spokenIntention && (
        <Card>
          <Text variant="eyebrow" color="gold">
            {t('intention')}
          </Text>
          <GuideText variant="bodyStrong" color="accent">
            {step.spokenIntention.transliteration}
          </GuideText>
          <GuideText>{step.spokenIntention.translation[language]}</GuideText>
        </Card>
      )}
      {step.duaIds?.map((duaId) => (
        <DuaCard key={duaId} duaId={duaId} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { paddingBottom: space.lg },
  stepNumber: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
