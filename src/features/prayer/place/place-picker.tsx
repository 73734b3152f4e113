import { MADINAH, MAKKAH } from '@marhala/core/prayer';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { deviceLocation } from '@/platform/location';
import {
  Banner,
  Button,
  Column,
  present,
  SearchField,
  Section,
  Sheet,
  StateView,
  Text,
} from '@/ui';
import { useStrings } from '../strings';
import { CityList, PlacesFallback } from './city-list';
import { requestLocation, useLocationStatus } from './locate';
import { getPlace, getPlaceKey, usePlaceStore } from './place-store';
import { usePlacesModule, type PlacesModule } from './places-module';

function LocateAction(): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const { isLocating, lastResult } = useLocationStatus();
  const { openSettings } = deviceLocation;
  const failure = isLocating || lastResult === 'located' ? null : lastResult;
  const settingsAction =
    failure === 'denied' && openSettings
      ? { label: common('action.openSettings'), onPress: openSettings }
      : undefined;
  return (
    <Column gap="sm">
      {failure && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t(`picker.${failure}`)}
          action={settingsAction}
        />
      )}
      <Button
        variant="tonal"
        icon="crosshairs-gps"
        label={t('place.useLocation')}
        busy={isLocating}
        onPress={requestLocation}
      />
      <Text variant="caption" color="muted" center>
        {t('place.privacy')}
      </Text>
    </Column>
  );
}

interface SearchResultsProps {
  query: string;
  places: PlacesModule;
}

function SearchResults({ query, places }: SearchResultsProps): ReactNode {
  const t = useStrings();
  const deferredQuery = useDeferredValue(query);
  const cities = useMemo(() => places.searchCities(deferredQuery), [places, deferredQuery]);
  if (cities.length > 0) return <CityList cities={cities} places={places} />;
  return (
    <StateView
      icon="map-search-outline"
      tone="muted"
      title={t('picker.noResults')}
      message={t('picker.noResultsHelp')}
    />
  );
}

function Suggestions({ places }: { places?: PlacesModule }): ReactNode {
  const t = useStrings();
  const recentCities = usePlaceStore((state) => state.recentCities);
  const recentKeys = recentCities.map(getPlaceKey);
  const majorCities = places?.MAJOR_CITIES.filter(
    (city) => !recentKeys.includes(getPlaceKey(city)),
  );
  return (
    <>
      <LocateAction />
      <Section title={t('picker.holyCities')}>
        <CityList cities={[MAKKAH, MADINAH]} places={places} />
      </Section>
      {recentCities.length > 0 && (
        <Section title={t('picker.recent')}>
          <CityList cities={recentCities} icon="history" places={places} />
        </Section>
      )}
      {majorCities && (
        <Section title={t('picker.majorCities')}>
          <CityList cities={majorCities} icon="city-variant-outline" places={places} />
        </Section>
      )}
    </>
  );
}

function PlacePicker({ onClose }: { onClose(): void }): ReactNode {
  const t = useStrings();
  const [query, setQuery] = useState('');
  const { places, hasFailed, retry } = usePlacesModule();
  const isSearching = query.trim() !== '';

  // Saving a place closes the picker, whether it is a selected city or a position that arrived.
  useEffect(() => usePlaceStore.subscribe(() => onClose()), [onClose]);

  return (
    <Sheet
      tall
      title={t('place.chooseCity')}
      onClose={onClose}
      header={<SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />}
    >
      {isSearching && places && <SearchResults query={query} places={places} />}
      {isSearching && !places && <PlacesFallback hasFailed={hasFailed} onRetry={retry} />}
      {!isSearching && <Suggestions places={places} />}
    </Sheet>
  );
}

let isPickerOpen = false;

/** Opens the city picker, unless it is already open. */
export async function pickPlace(): Promise<void> {
  if (isPickerOpen) return;
  isPickerOpen = true;
  await present<void>((close) => <PlacePicker onClose={close} />);
  isPickerOpen = false;
}

/** Requests the device's location, and opens the city picker if there is still no place. */
export async function locateOrPickPlace(): Promise<void> {
  await requestLocation();
  if (!getPlace()) await pickPlace();
}
