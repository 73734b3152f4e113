import type { Place } from '@marhala/core/prayer';
import { normalizeSearchText } from '@marhala/core/search';
import { useState, type ReactNode } from 'react';
import { ChoiceList, SearchField, Section, Sheet, StateView } from '@/ui';
import { PlacesFallback } from '../place/city-list';
import { overrideJakimZone } from '../place/place-store';
import { usePlacesModule } from '../place/places-module';
import { useStrings } from '../strings';

export function ZoneSheet({ place, onClose }: { place: Place; onClose(): void }): ReactNode {
  const t = useStrings();
  const [query, setQuery] = useState('');
  const { places, hasFailed, retry } = usePlacesModule();
  const searchKey = normalizeSearchText(query);
  const zones = (places?.JAKIM_ZONES ?? []).filter(({ code, state, areas }) =>
    normalizeSearchText(code + state + areas).includes(searchKey),
  );
  const states = [...new Set(zones.map((zone) => zone.state))];
  const statesWithOwnFirst = [
    ...states.filter((state) => state === place.region),
    ...states.filter((state) => state !== place.region),
  ];

  const selectZone = (code: string): void => {
    overrideJakimZone(place, code);
    onClose();
  };

  return (
    <Sheet
      tall
      title={t('settings.zone')}
      onClose={onClose}
      header={
        <SearchField label={t('settings.zoneSearch')} value={query} onChangeText={setQuery} />
      }
    >
      {!places && <PlacesFallback hasFailed={hasFailed} onRetry={retry} />}
      {places && zones.length === 0 && (
        <StateView
          icon="map-search-outline"
          tone="muted"
          title={t('settings.noZone')}
          message={t('settings.noZoneHelp')}
        />
      )}
      {statesWithOwnFirst.map((state) => (
        <Section key={state} title={state}>
          <ChoiceList
            label={state}
            value={place.jakimZone}
            options={zones
              .filter((zone) => zone.state === state)
              .map(({ code, areas }) => ({ value: code, label: code, detail: areas }))}
            onChange={selectZone}
          />
        </Section>
      ))}
    </Sheet>
  );
}
