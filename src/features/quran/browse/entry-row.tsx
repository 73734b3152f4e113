import {
  formatReference,
  getJuzNumber,
  getPageNumber,
  getSurah,
  type AyahReference,
  type SearchResult,
} from '@marhala/core/quran';
import { memo, type ComponentType, type ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { IconButton, IconWell, Text, toast } from '@/ui';
import { ArabicName } from '../arabic-name';
import { formatCitation, useJuzAndPage, useSurahSummary } from '../labels';
import { NumberStar } from '../number-star';
import { setBookmarked, useTranslationChoice } from '../quran-store';
import { useStrings } from '../strings';
import { useSurahText } from '../surah-text';
import { ReaderLink } from './reader-link';

export interface Entry {
  kind: SearchResult['kind'] | 'bookmark';
  reference: AyahReference;
}

type RowProps = Pick<Entry, 'reference'>;

/** Returns the ayah's translation, or its juz and page when no translation is shown. */
function useAyahPreview(reference: AyahReference): string {
  const { ayahTexts } = useSurahText(useTranslationChoice(), reference.surah);
  const juzAndPage = useJuzAndPage(reference);
  return ayahTexts?.[reference.ayah - 1] ?? juzAndPage;
}

function SurahRow({ reference }: RowProps): ReactNode {
  const surah = getSurah(reference.surah);
  // Prefetches the text of the surahs in view, so that a tap opens one without a skeleton.
  useSurahText('ar', surah.number);
  useSurahText(useTranslationChoice(), surah.number);
  return (
    <ReaderLink
      reference={reference}
      leading={<NumberStar value={surah.number} />}
      title={surah.name}
      detail={useSurahSummary(surah)}
      trailing={<ArabicName surah={surah} size="small" color="accent" />}
    />
  );
}

function JuzRow({ reference }: RowProps): ReactNode {
  const t = useStrings();
  const juzNumber = getJuzNumber(reference);
  return (
    <ReaderLink
      reference={reference}
      leading={<NumberStar value={juzNumber} />}
      title={t('juz', { number: juzNumber })}
      detail={formatCitation(reference)}
      trailing={
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
          {t('page', { number: getPageNumber(reference) })}
        </Text>
      }
    />
  );
}

function PageRow({ reference }: RowProps): ReactNode {
  const t = useStrings();
  return (
    <ReaderLink
      reference={reference}
      leading={<IconWell icon="book-open-outline" />}
      title={t('page', { number: getPageNumber(reference) })}
      detail={formatCitation(reference)}
    />
  );
}

function AyatAlKursiRow({ reference }: RowProps): ReactNode {
  const t = useStrings();
  return (
    <ReaderLink
      reference={reference}
      leading={<NumberStar value={reference.surah} />}
      title={t('ayatAlKursi')}
      detail={formatCitation(reference)}
    />
  );
}

function AyahRow({ reference, action }: RowProps & { action?: ReactNode }): ReactNode {
  return (
    <ReaderLink
      reference={reference}
      leading={<NumberStar value={reference.surah} />}
      title={formatCitation(reference)}
      detail={useAyahPreview(reference)}
      action={action}
    />
  );
}

function BookmarkRow({ reference }: RowProps): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const removeBookmark = (): void => {
    setBookmarked(reference, false);
    toast(t('bookmark.removed'), {
      action: { label: common('action.undo'), onPress: () => setBookmarked(reference, true) },
    });
  };
  return (
    <AyahRow
      reference={reference}
      action={
        <IconButton
          icon="bookmark-remove-outline"
          color="muted"
          label={t('bookmark.remove', { reference: formatReference(reference) })}
          onPress={removeBookmark}
        />
      }
    />
  );
}

const ROW_COMPONENTS: Record<Entry['kind'], ComponentType<RowProps>> = {
  surah: SurahRow,
  juz: JuzRow,
  page: PageRow,
  ayah: AyahRow,
  ayatAlKursi: AyatAlKursiRow,
  bookmark: BookmarkRow,
};

export const EntryRow = memo(function EntryRow({ kind, reference }: Entry): ReactNode {
  const RowComponent = ROW_COMPONENTS[kind];
  return <RowComponent reference={reference} />;
});
