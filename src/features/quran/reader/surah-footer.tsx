import { getSurah, SURAHS, type Surah } from '@marhala/core/quran';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, space, Text } from '@/ui';
import { getReaderPath } from '../navigation';
import { NumberStar } from '../number-star';
import { useStrings } from '../strings';

/** The screen's header plus the shortest ayah card. */
const MIN_CONTENT_HEIGHT = 210;

export function SurahFooter({ surah }: { surah: Surah }): ReactNode {
  const t = useStrings();
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  // Tall enough for the last ayah to scroll to the top, where it becomes the reading position.
  const minHeight = height - top - bottom - MIN_CONTENT_HEIGHT;
  const isLastSurah = surah.number === SURAHS.length;
  const nextSurah = getSurah(isLastSurah ? 1 : surah.number + 1);
  return (
    <Column gap="lg" style={[styles.footer, { minHeight }]}>
      <Column gap="sm" align="center">
        <NumberStar value={surah.number} />
        <Text variant="title" center>
          {t('endOfSurah', { name: surah.name })}
        </Text>
        {isLastSurah && (
          <Text color="muted" center>
            {t('endOfQuran')}
          </Text>
        )}
      </Column>
      <Column gap="sm">
        <Button
          label={t(isLastSurah ? 'startAgain' : 'nextSurah', { name: nextSurah.name })}
          onPress={() => router.replace(getReaderPath({ surah: nextSurah.number, ayah: 1 }))}
        />
        <Button variant="text" label={t('allSurahs')} onPress={() => router.dismissTo('/quran')} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { padding: space.xl, paddingTop: space.xxl } });
