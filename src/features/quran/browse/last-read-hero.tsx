import { formatReference, getSurah } from '@marhala/core/quran';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Hero, Icon, Ring, Row, Text } from '@/ui';
import { useSurahSummary } from '../labels';
import { openReader } from '../navigation';
import { useQuranStore, type QuranState } from '../quran-store';
import { useStrings } from '../strings';

const RING_SIZE = 88;
/** In a narrower window, most surah names would wrap at the headline size. */
const MIN_HEADLINE_WIDTH = 360;

/** The reader saves at every ayah, which must not re-render this screen behind it. */
function useLastReadWhileFocused(): QuranState['lastRead'] {
  const [lastRead, setLastRead] = useState(useQuranStore.getState().lastRead);
  useFocusEffect(
    useCallback(() => {
      setLastRead(useQuranStore.getState().lastRead);
      return useQuranStore.subscribe((state) => setLastRead(state.lastRead));
    }, []),
  );
  return lastRead;
}

export function LastReadHero(): ReactNode {
  const t = useStrings();
  const { width } = useWindowDimensions();
  const lastRead = useLastReadWhileFocused();
  const reference = lastRead ?? { surah: 1, ayah: 1 };
  const surah = getSurah(reference.surah);
  const summary = useSurahSummary(surah);
  return (
    <Hero onPress={() => openReader(reference)}>
      <Row>
        <Column gap="xs" grow>
          <Text variant="eyebrow" color="heroGold">
            {t(lastRead ? 'continueReading' : 'startReading')}
          </Text>
          <Text variant={width < MIN_HEADLINE_WIDTH ? 'title' : 'headline'} color="onHero">
            {surah.name}
          </Text>
          <Text variant="detail" color="onHeroSoft">
            {lastRead ? t('ayahOfTotal', { ayah: lastRead.ayah, total: surah.ayahCount }) : summary}
          </Text>
        </Column>
        <Ring
          progress={lastRead ? lastRead.ayah / surah.ayahCount : 0}
          size={RING_SIZE}
          stroke={5}
          color="onHero"
          track="heroGlass"
        >
          <Icon name="book-open-page-variant" size={lastRead ? 24 : 36} color="heroGold" />
          {lastRead && (
            <Text variant="label" color="onHero" maxFontSizeMultiplier={1.2}>
              {formatReference(lastRead)}
            </Text>
          )}
        </Ring>
      </Row>
    </Hero>
  );
}
