import {
  searchGuides,
  type GuideFilter,
  type GuideSortOrder,
  type Mutawwif,
} from '@marhala/core/guides';
import { router } from 'expo-router';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { LiveContent } from '@/features/account';
import { Column, Hero, Kaaba, Row, Screen, Section, Skeleton, space, StateView, Text } from '@/ui';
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

export function GuideListScreen(): ReactNode {
  const t = useStrings();
  const guides = useVerifiedGuides();
  const today = useBookingWindow().start;
  const tripDates = useTripDates();
  const [filterOverrides, setFilterOverrides] = useState<Partial<GuideFilter>>({});
  const [sortOrder, setSortOrder] = useState<GuideSortOrder>('rating');
  const filter = { ...EMPTY_FILTER, dates: tripDates, ...filterOverrides };
  const matchingGuides = searchGuides(guides.data ?? [], filter, sortOrder);

  const dateQuery = filter.dates ? `?start=${filter.dates.start}&end=${filter.dates.end}` : '';
  const openGuide = useCallback(
    (guide: Mutawwif) => router.push(`/guides/${guide.id}${dateQuery}`),
    [dateQuery],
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
    <Screen title={t('title')} scroll={false}>
      <FlatList
        data={matchingGuides}
        // Cards hold no state, so index keys let a filter change reuse the mounted rows.
        keyExtractor={(_guide, index) => String(index)}
        initialNumToRender={4}
        windowSize={3}
        renderItem={({ item }) => (
          <GuideCard
            guide={item}
            today={today}
            hasDateFilter={filter.dates !== null}
            onOpen={openGuide}
          />
        )}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
  header: { paddingTop: space.sm, paddingBottom: space.xs },
  separator: { height: space.md },
});
