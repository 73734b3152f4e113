import { getSurah, parseReference, type AyahReference } from '@marhala/core/quran';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadingSizeButton } from '@/features/preferences';
import { useCommon } from '@/platform/i18n';
import { NotFound, ProgressBar, Screen, space } from '@/ui';
import { useJuzAndPage } from '../labels';
import { useStrings } from '../strings';
import { GoToAyahButton } from './go-to-ayah';
import { SurahContent } from './surah-content';
import { TranslationPicker } from './translation-picker';
import { useReadingPosition } from './use-reading-position';

function Reader({ routeReference }: { routeReference: AyahReference }): ReactNode {
  const t = useStrings();
  const surah = getSurah(routeReference.surah);
  const { ayah, jumpCount, jumpToAyah, setVisibleAyah } = useReadingPosition(routeReference);
  return (
    <Screen
      scroll={false}
      parent="/quran"
      title={surah.name}
      subtitle={useJuzAndPage({ surah: surah.number, ayah })}
      actions={
        <>
          <GoToAyahButton surah={surah} onSelect={jumpToAyah} />
          <ReadingSizeButton>
            <TranslationPicker />
          </ReadingSizeButton>
        </>
      }
      pinned={
        <View style={styles.progress}>
          <ProgressBar label={t('progress')} progress={ayah / surah.ayahCount} />
        </View>
      }
    >
      <SurahContent
        key={jumpCount}
        surah={surah}
        initialAyah={ayah}
        onVisibleAyahChange={setVisibleAyah}
      />
    </Screen>
  );
}

export function ReaderScreen(): ReactNode {
  const common = useCommon();
  const { surah, ayah = '1' } = useLocalSearchParams<{ surah: string; ayah?: string }>();
  const reference = parseReference(surah, ayah);
  if (reference) return <Reader key={reference.surah} routeReference={reference} />;
  return (
    <Screen title={common('tab.quran')} parent="/quran">
      <NotFound />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
