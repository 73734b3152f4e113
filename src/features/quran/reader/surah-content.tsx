import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePreferences } from '@/features/preferences';
import { useCommon } from '@/platform/i18n';
import { Skeleton, space, StateView, useArabicFont } from '@/ui';
import { useTranslationChoice } from '../quran-store';
import { useStrings } from '../strings';
import { useSurahText } from '../surah-text';
import { AyahViewport, type AyahViewportProps } from './ayah-viewport';

type SurahContentProps = Pick<AyahViewportProps, 'surah' | 'initialAyah' | 'onVisibleAyahChange'>;

/** Mounts the list only once its text and font have loaded, so that its first layout is final. */
export function SurahContent(props: SurahContentProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const { width, fontScale } = useWindowDimensions();
  const readingSize = usePreferences((state) => state.readingSize);
  const translationChoice = useTranslationChoice();
  const arabic = useSurahText('ar', props.surah.number);
  const translation = useSurahText(translationChoice, props.surah.number);
  const isFontLoaded = useArabicFont();

  if (arabic.hasError || translation.hasError) {
    const retryLoad = (): void => {
      arabic.retryLoad();
      translation.retryLoad();
    };
    return (
      <View style={styles.placeholder}>
        <StateView
          icon="alert-circle-outline"
          tone="danger"
          title={t('loadFailed')}
          message={t('loadFailedHelp')}
          action={{ label: common('action.retry'), onPress: retryLoad }}
        />
      </View>
    );
  }

  const isTranslationPending = translationChoice !== 'none' && !translation.ayahTexts;
  if (!arabic.ayahTexts || isTranslationPending || !isFontLoaded) {
    return (
      <View style={styles.placeholder}>
        <Skeleton rows={3} height={180} />
      </View>
    );
  }

  return (
    <AyahViewport
      // Each of these changes every row's height, so the list remounts at the current ayah.
      key={[readingSize, translationChoice, width, fontScale].join('/')}
      arabicTexts={arabic.ayahTexts}
      translations={translation.ayahTexts}
      readingSize={readingSize}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { padding: space.md } });
