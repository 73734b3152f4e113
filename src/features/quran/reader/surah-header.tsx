import { BASMALAH, hasBasmalahHeader, type Surah } from '@marhala/core/quran';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ArabicText, Hero, makeStyles, Row, space, Text, type ReadingSize } from '@/ui';
import { ArabicName } from '../arabic-name';
import { useSurahSummary } from '../labels';

interface SurahHeaderProps {
  surah: Surah;
  readingSize: ReadingSize;
}

export function SurahHeader({ surah, readingSize }: SurahHeaderProps): ReactNode {
  const styles = useStyles();
  const summary = useSurahSummary(surah);
  return (
    <View style={styles.container}>
      <Hero style={styles.hero}>
        <Row>
          <Text variant="label" color="onHeroSoft" grow>
            {summary}
          </Text>
          <ArabicName surah={surah} size="medium" color="heroGold" />
        </Row>
        {hasBasmalahHeader(surah.number) && (
          <View style={styles.basmalah}>
            <ArabicText testID="basmalah" size={readingSize} color="onHero" center>
              {BASMALAH}
            </ArabicText>
          </View>
        )}
      </Hero>
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  container: { paddingHorizontal: space.md, paddingTop: space.sm },
  hero: { gap: 0, paddingVertical: space.sm },
  basmalah: { paddingBottom: space.md, borderTopWidth: 1, borderTopColor: color.heroGlass },
}));
