import { MINUTE_MS } from '@marhala/core/time';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useLanguage } from '@/platform/i18n';
import { useNow } from '@/platform/visibility';
import {
  GroupedList,
  ListRow,
  Screen,
  SearchField,
  Section,
  StateView,
  Tile,
  TileGrid,
  useFrameDeferredValue,
} from '@/ui';
import { CATEGORIES, getSuggestedCategoryId, type SetId } from './categories';
import { useFavouritesStore } from './favourites-store';
import { searchDuas } from './search';
import { SetHero } from './set-hero';
import { useStrings } from './strings';

const CATEGORY_GROUPS = [
  { name: 'pilgrimage', categoryIds: ['umrah', 'travel', 'madinah', 'sacrifice'] },
  {
    name: 'everyDay',
    categoryIds: ['morning', 'evening', 'after-prayer', 'daily', 'wudu', 'mosque'],
  },
] as const;

/** Enough rows to fill a phone's screen. */
const FIRST_FRAME_RESULT_COUNT = 10;

function openSet(setId: SetId): void {
  router.navigate(`/duas/${setId}`);
}

function CategoryBrowser(): ReactNode {
  const t = useStrings();
  const now = useNow(MINUTE_MS);
  const suggestedId = getSuggestedCategoryId(new Date(now).getHours());
  const favouriteCount = useFavouritesStore((state) => state.favourites.length);
  return (
    <>
      <SetHero setId={suggestedId} eyebrow={t('suggested')} onPress={() => openSet(suggestedId)} />
      <GroupedList>
        <ListRow
          icon="heart-outline"
          tone="danger"
          title={t('set.favourites')}
          detail={
            favouriteCount > 0 ? t('duaCount', { count: favouriteCount }) : t('favourite.empty')
          }
          onPress={() => openSet('favourites')}
        />
      </GroupedList>
      {CATEGORY_GROUPS.map(({ name, categoryIds }) => (
        <Section key={name} title={t(`group.${name}`)}>
          <TileGrid>
            {categoryIds.map((categoryId) => (
              <Tile
                key={categoryId}
                title={t(`set.${categoryId}`)}
                detail={t('duaCount', { count: CATEGORIES[categoryId].duas.length })}
                icon={CATEGORIES[categoryId].icon}
                gradient={CATEGORIES[categoryId].gradient}
                onPress={() => openSet(categoryId)}
              />
            ))}
          </TileGrid>
        </Section>
      ))}
    </>
  );
}

function SearchResults({ query, onClear }: { query: string; onClear(): void }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const results = useMemo(() => searchDuas(query, language), [query, language]);
  const isFirstFrame = useFrameDeferredValue(query) !== query;
  if (results.length === 0) {
    return (
      <StateView
        icon="magnify"
        tone="muted"
        title={t('search.empty')}
        message={t('search.emptyHelp')}
        action={{ label: t('search.showAll'), onPress: onClear }}
      />
    );
  }
  return (
    <Section title={t('duaCount', { count: results.length })}>
      <GroupedList>
        {results
          .slice(0, isFirstFrame ? FIRST_FRAME_RESULT_COUNT : undefined)
          .map(({ dua, categoryId }) => (
            <ListRow
              key={dua.id}
              icon={CATEGORIES[categoryId].icon}
              title={dua.title[language]}
              detail={t(`set.${categoryId}`)}
              onPress={() => router.navigate(`/duas/${categoryId}/${dua.id}`)}
            />
          ))}
      </GroupedList>
    </Section>
  );
}

export function DuasScreen(): ReactNode {
  const t = useStrings();
  const [query, setQuery] = useState('');
  // The first letters match most duas. Deferring that long list keeps typing responsive.
  const deferredQuery = useDeferredValue(query.trim());
  const content = useMemo(
    () =>
      deferredQuery ? (
        <SearchResults query={deferredQuery} onClear={() => setQuery('')} />
      ) : (
        <CategoryBrowser />
      ),
    [deferredQuery],
  );
  return (
    <Screen title={t('title')}>
      <SearchField label={t('search.label')} value={query} onChangeText={setQuery} />
      {content}
    </Screen>
  );
}
