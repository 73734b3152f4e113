import { findHolyCity, type Place } from '@marhala/core/prayer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommon, useLanguage } from '@/platform/i18n';
import {
  Banner,
  GreenDome,
  GroupedList,
  Icon,
  IconWell,
  Kaaba,
  ListRow,
  makeStyles,
  radius,
  Skeleton,
  type IconName,
} from '@/ui';
import { selectCity } from './locate';
import { getPlaceKey, usePlaceStore } from './place-store';
import type { PlacesModule } from './places-module';

interface CityListProps {
  cities: Place[];
  icon?: IconName;
  /** Supplies the country names. They are omitted until it has loaded. */
  places?: PlacesModule;
}

const ICON_CONTAINER_SIZE = 40;
const LANDMARK_SIZE = 30;

function CityIcon({ city, icon }: { city: Place; icon: IconName }): ReactNode {
  const styles = useStyles();
  const holyCity = findHolyCity(city);
  if (!holyCity) return <IconWell icon={icon} tone="muted" size={ICON_CONTAINER_SIZE} />;
  const Landmark = holyCity === 'mecca' ? Kaaba : GreenDome;
  return (
    <View style={styles.well}>
      <Landmark size={LANDMARK_SIZE} />
    </View>
  );
}

export function CityList({
  cities,
  icon = 'map-marker-outline',
  places,
}: CityListProps): ReactNode {
  const language = useLanguage();
  const selectedKey = usePlaceStore(
    ({ place, isManual }) => isManual && place && getPlaceKey(place),
  );
  return (
    <GroupedList>
      {cities.map((city) => {
        const isSelected = getPlaceKey(city) === selectedKey;
        const countryName = places?.getCountryName(city.country, language);
        return (
          <ListRow
            key={city.name + getPlaceKey(city)}
            title={city.name}
            detail={[city.region, countryName].filter(Boolean).join(', ')}
            leading={<CityIcon city={city} icon={icon} />}
            highlighted={isSelected}
            trailing={isSelected ? <Icon name="check-circle" color="accent" /> : undefined}
            onPress={() => selectCity(city)}
          />
        );
      })}
    </GroupedList>
  );
}

/** Shown in place of a list while the city data is loading, or after it failed to load. */
export function PlacesFallback({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry(): void;
}): ReactNode {
  const common = useCommon();
  if (!hasFailed) return <Skeleton height={64} />;
  return (
    <Banner
      tone="danger"
      message={common('failed')}
      action={{ label: common('action.retry'), onPress: onRetry }}
    />
  );
}

const useStyles = makeStyles(({ tint }) => ({
  well: {
    width: ICON_CONTAINER_SIZE,
    height: ICON_CONTAINER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: tint.gold,
  },
}));
