import {
  searchGuides,
  type GuideFilter,
  type GuideSortOrder,
  type Mutawwif,
} from '@marhala/core/guides';
import { router } from 'expo-router';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, VirtualizedList, type ListRenderItem } from 'react-native';
import { LiveContent } from '@/features/account';
import {
  Column,
  Hero,
  Kaaba,
  Row,
  Screen,
  Section,
  Skeleton,
  space,
  StateView,
  Text,
  useFrameDeferredValue,
} from '@/ui';
import { useBookingWindow } from '../calendar/use-booking-window';
import { useTripDates } from '../calendar/use-trip-dates';
import { useVerifiedGuides } from '../queries';
import { useStrings } from '../strings';
import { FilterBar, SortButton } from './filter-bar';
import { GuideCard } from './guide-card';
import { OpenBookings } from './open-bookings';

const EMPTY_FILTER: GuideFilter = {
  dates: null,
  language: null,
  minRating: null,
  maxDailyRateCents: null,
};

const FIRST_FRAME_CARD_COUNT = 3;

const IntroHero = memo(function IntroHero(): ReactNode {
  const t = useStrings();
  return (
    <Hero>
      <Row gap="lg">
        <Column gap="xs" grow>
          <Text variant="title" color="onHero">
            {t('list.heading')}
          </Text>
          <Text variant="detail" color="onHeroSoft">
            {t('list.intro')}
          </Text>
        </Column>
        <Kaaba size={64} />
      </Row>
    </Hero>
  );
});

function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

function GuideList(): ReactNode {
  const t = useStrings();
  const guides = useVerifiedGuides();
  const today = useBookingWindow().start;
  const tripDates = useTripDates();
  const [filterOverrides, setFilterOverrides] = useState<Partial<GuideFilter>>({});
  const [sortOrder, setSortOrder] = useState<GuideSortOrder>('rating');
  const filter = useMemo(
    () => ({ ...EMPTY_FILTER, dates: tripDates, ...filterOverrides }),
    [tripDates, filterOverrides],
  );
  const matchingGuides = useMemo(
    () => searchGuides(guides.data ?? [], filter, sortOrder),
    [guides.data, filter, sortOrder],
  );

  // The filters are at the top of the list, so only the first cards are in view when one changes.
  const deferredGuides = useFrameDeferredValue(matchingGuides) ?? matchingGuides;
  const renderedGuides =
    matchingGuides.length > FIRST_FRAME_CARD_COUNT
      ? [
          ...matchingGuides.slice(0, FIRST_FRAME_CARD_COUNT),
          ...deferredGuides.slice(FIRST_FRAME_CARD_COUNT),
        ]
      : matchingGuides;

  const hasDateFilter = filter.dates !== null;
  const dateQuery = filter.dates ? `?start=${filter.dates.start}&end=${filter.dates.end}` : '';
  const openGuide = useCallback(
    (guide: Mutawwif) => router.push(`/guides/${guide.id}${dateQuery}`),
    [dateQuery],
  );

  const renderGuide = useCallback<ListRenderItem<Mutawwif>>(
    ({ item }) => (
      <GuideCard guide={item} today={today} hasDateFilter={hasDateFilter} onOpen={openGuide} />
    ),
    [today, hasDateFilter, openGuide],
  );

  function renderControls(allGuides: Mutawwif[]): ReactNode {
    if (allGuides.length === 0) {
      return (
        <StateView
          icon="account-star-outline"
          title={t('list.empty')}
          message={t('list.emptyHelp')}
        />
      );
    }
    return (
      <Column gap="sm">
        <FilterBar
          filter={filter}
          tripDates={tripDates}
          onChange={(changes) => setFilterOverrides({ ...filterOverrides, ...changes })}
        />
        <Section
          title={t('list.count', { count: matchingGuides.length })}
          action={<SortButton sortOrder={sortOrder} onChange={setSortOrder} />}
        >
          {matchingGuides.length === 0 && (
            <StateView
              icon="account-search-outline"
              title={t('list.noMatch')}
              message={t('list.noMatchHelp')}
              action={{ label: t('filter.clear'), onPress: () => setFilterOverrides(EMPTY_FILTER) }}
            />
          )}
        </Section>
      </Column>
    );
  }

  return (
    // Unlike FlatList, it does not re-render the rows whose item is unchanged.
    <VirtualizedList
      data={renderedGuides}
      getItem={(data: Mutawwif[], index) => data[index]!}
      getItemCount={(data: Mutawwif[]) => data.length}
      // Cards hold no state, so index keys let a filter change reuse the mounted rows.
      keyExtractor={(_guide, index) => String(index)}
      initialNumToRender={4}
      windowSize={3}
      renderItem={renderGuide}
      ItemSeparatorComponent={CardSeparator}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <IntroHero />
          <OpenBookings />
          <LiveContent live={guides} skeleton={<Skeleton height={150} />}>
            {renderControls}
          </LiveContent>
        </Column>
      }
    />
  );
}

export function GuideListScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('title')} scroll={false}>
      <GuideList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
  header: { paddingTop: space.sm, paddingBottom: space.xs },
  separator: { height: space.md },
});
