import { getJuzStart, JUZ_COUNT, searchQuran, SURAHS, formatReference } from '@marhala/core/quran';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useCommon } from '@/platform/i18n';
import { Column, Screen, SearchField, Segments, space, StateView } from '@/ui';
import { openReader } from '../navigation';
import { useQuranStore } from '../quran-store';
import { useStrings } from '../strings';
import { EntryRow, type Entry } from './entry-row';
import { LastReadHero } from './last-read-hero';
import { Shortcuts } from './shortcuts';

const LIST_NAMES = ['surahs', 'juz', 'bookmarks'] as const;
type ListName = (typeof LIST_NAMES)[number];

const SURAH_ENTRIES = SURAHS.map(({ number }): Entry => ({
  kind: 'surah',
  reference: { surah: number, ayah: 1 },
}));
const JUZ_ENTRIES = Array.from({ length: JUZ_COUNT }, (_, index): Entry => ({
  kind: 'juz',
  reference: getJuzStart(index + 1),
}));

const getEntryKey = ({ kind, reference }: Entry): string => `${kind}/${formatReference(reference)}`;
const renderEntry = ({ item }: { item: Entry }): ReactElement => <EntryRow {...item} />;

export function QuranScreen(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const [query, setQuery] = useState('');
  const [listName, setListName] = useState<ListName>('surahs');
  const bookmarks = useQuranStore((state) => state.bookmarks);

  const entriesByList: Record<ListName, Entry[]> = {
    surahs: SURAH_ENTRIES,
    juz: JUZ_ENTRIES,
    bookmarks: bookmarks.map((reference) => ({ kind: 'bookmark', reference })),
  };
  const searchResults = query.trim() ? searchQuran(query) : null;

  const openFirstResult = (): void => {
    if (searchResults?.[0]) openReader(searchResults[0].reference);
  };

  const listHeader = (
    <Column style={styles.listHeader}>
      <LastReadHero />
      <Shortcuts />
      <Segments
        label={t('browseBy')}
        options={LIST_NAMES.map((value) => ({ value, label: t(`list.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
    </Column>
  );

  const emptyState = searchResults ? (
    <StateView
      icon="text-search"
      tone="muted"
      title={t('noResults')}
      message={t('noResultsHelp')}
      action={{ label: t('clearSearch'), onPress: () => setQuery('') }}
    />
  ) : (
    <StateView
      icon="bookmark-outline"
      title={t('bookmark.empty')}
      message={t('bookmark.emptyHelp')}
      action={{ label: t('bookmark.browse'), onPress: () => setListName('surahs') }}
    />
  );

  return (
    <Screen
      tab
      wash
      scroll={false}
      title={common('tab.quran')}
      pinned={
        <View style={styles.search}>
          <SearchField
            label={t('search')}
            placeholder={t('searchHint')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={openFirstResult}
          />
        </View>
      }
    >
      <FlatList<Entry>
        // Remounting resets the scroll offset when a search starts or ends.
        key={searchResults ? 'search' : 'browse'}
        data={searchResults ?? entriesByList[listName]}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        ListHeaderComponent={searchResults ? null : listHeader}
        ListEmptyComponent={emptyState}
        initialNumToRender={6}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { gap: space.sm, padding: space.lg, paddingTop: space.xs },
  listHeader: { paddingBottom: space.xs },
});
