import { AYAT_AL_KURSI, getSurah } from '@marhala/core/quran';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, space } from '@/ui';
import { openReader } from '../navigation';
import { useStrings } from '../strings';

/** Ya-Sin, Al-Kahf, Al-Mulk, Al-Waqi'ah and Ar-Rahman. */
const FREQUENTLY_READ_SURAHS = [36, 18, 67, 56, 55];

export function Shortcuts(): ReactNode {
  const t = useStrings();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <Chip role="button" label={t('ayatAlKursi')} onPress={() => openReader(AYAT_AL_KURSI)} />
      {FREQUENTLY_READ_SURAHS.map((surah) => (
        <Chip
          key={surah}
          role="button"
          label={getSurah(surah).name}
          onPress={() => openReader({ surah, ayah: 1 })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
