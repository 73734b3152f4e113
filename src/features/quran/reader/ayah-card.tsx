import {
  formatAyahMedallion,
  formatReference,
  getJuzNumber,
  isJuzStart,
  isSajdahAyah,
  type AyahReference,
} from '@marhala/core/quran';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptics } from '@/platform/haptics';
import {
  ArabicText,
  Badge,
  Card,
  copyText,
  IconButton,
  readingScale,
  Row,
  shareText,
  space,
  Text,
  type ReadingSize,
} from '@/ui';
import { formatCitation } from '../labels';
import { setBookmarked, useIsBookmarked, useTranslationChoice } from '../quran-store';
import { useStrings } from '../strings';

interface AyahCardProps extends AyahReference {
  arabic: string;
  translation: string | undefined;
  readingSize: ReadingSize;
  testID: string;
}

export const AyahCard = memo(function AyahCard({
  surah,
  ayah,
  arabic,
  translation,
  readingSize,
  testID,
}: AyahCardProps): ReactNode {
  const t = useStrings();
  const reference = { surah, ayah };
  const referenceLabel = formatReference(reference);
  const isBookmarked = useIsBookmarked(reference);
  const translationChoice = useTranslationChoice();

  const formatQuotation = (): string => {
    const citation = formatCitation(reference);
    if (translationChoice === 'none') return `${arabic}\n\n${citation}`;
    return `${arabic}\n\n${translation}\n\n${citation} (${t(`translator.${translationChoice}`)})`;
  };

  const toggleBookmark = (): void => {
    haptics.light();
    setBookmarked(reference, !isBookmarked);
  };

  return (
    <View testID={testID} style={styles.container}>
      <Card style={styles.card}>
        <Row gap={0} style={styles.toolbar}>
          <Row gap="xs" grow wrap>
            <Text variant="heading" color="accent" style={styles.reference}>
              {referenceLabel}
            </Text>
            {isSajdahAyah(reference) && <Badge tone="gold" label={t('sajdah')} />}
            {isJuzStart(reference) && (
              <Badge label={t('juz', { number: getJuzNumber(reference) })} />
            )}
          </Row>
          <IconButton
            icon="content-copy"
            color="muted"
            label={t('copyAyah', { reference: referenceLabel })}
            onPress={() => copyText(formatQuotation())}
          />
          <IconButton
            icon="share-variant-outline"
            color="muted"
            label={t('shareAyah', { reference: referenceLabel })}
            onPress={() => shareText(formatQuotation())}
          />
          <IconButton
            icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
            color={isBookmarked ? 'accent' : 'muted'}
            label={t(isBookmarked ? 'bookmark.remove' : 'bookmark.add', {
              reference: referenceLabel,
            })}
            onPress={toggleBookmark}
          />
        </Row>
        <ArabicText size={readingSize} suffix={formatAyahMedallion(ayah)}>
          {arabic}
        </ArabicText>
        {translation ? (
          <Text
            color="soft"
            accessibilityLanguage={translationChoice}
            style={readingScale[readingSize].text}
          >
            {translation}
          </Text>
        ) : null}
      </Card>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.md, paddingTop: space.sm },
  card: { gap: space.xs, paddingTop: space.xs },
  toolbar: { marginEnd: -space.md },
  reference: { marginEnd: space.xs },
});
