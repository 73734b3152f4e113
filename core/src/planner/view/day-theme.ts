import { getDayCity, type ItineraryItem } from '../../trip';
import { getItemPlace } from '../catalogue/places';
import { PROGRAMMES } from '../catalogue/routes';
import { isLightPlace } from '../catalogue/travel';
import type { CataloguePlace } from '../catalogue/types';
import type { DayType } from '../shape-days';
import type { PlanContext } from './context';
import type { DayTheme, DayThemeCode } from './types';

/** The first stop of every route, in order of value. */
const ROUTE_LEAD_IDS = Object.values(PROGRAMMES)
  .flatMap(({ essentialRoutes, optionalRoutes }) => [...essentialRoutes, ...optionalRoutes])
  .map(({ stops }) => stops[0]);

function getTravelThemeCode(context: PlanContext, day: number, type: DayType): DayThemeCode {
  const { trip } = context.calendar;
  const isInMecca = getDayCity(trip, day) === 'mecca';
  const hasUmrah = context.getItem('tawaf')?.day === day;
  if (type === 'arrival') {
    if (hasUmrah) return 'arrivalAndUmrah';
    return isInMecca ? 'arrivalInMecca' : 'arrivalInMedina';
  }
  if (type === 'transfer' && isInMecca) return hasUmrah ? 'toMeccaAndUmrah' : 'toMecca';
  if (hasUmrah) return 'umrah';
  if (type === 'transfer') return 'toMedina';
  return day < trip.dayCount ? 'farewell' : 'flightHome';
}

/** The day's most valued site: the first stop of a route, or else its first site. */
function findMainSite(dayItems: readonly ItineraryItem[]): CataloguePlace | undefined {
  const sites = dayItems
    .flatMap((item) => getItemPlace(item) ?? [])
    .filter((place) => !place.repeatable || place.id === 'quba');
  const leadId = ROUTE_LEAD_IDS.find((placeId) => sites.some(({ id }) => id === placeId));
  return sites.find(({ id }) => id === leadId) ?? sites[0];
}

export function getDayTheme(context: PlanContext, day: number, type: DayType): DayTheme {
  if (type !== 'full') return { code: getTravelThemeCode(context, day, type) };
  const { trip, getDay } = context.calendar;
  const { city, isEid, isFriday } = getDay(getDayCity(trip, day), day);
  const umrahDay = context.getItem('tawaf')?.day;
  const site = findMainSite(context.getDayItems(day));
  if (day === umrahDay) return { code: 'umrah' };
  if (isEid) return { code: 'eid' };
  if (day - 1 === umrahDay && (!site || isLightPlace(site))) return { code: 'restAfterUmrah' };
  if (site?.cluster === 'taif' || site?.cluster === 'jeddah') return { code: site.cluster };
  if (site) return { code: 'site', placeId: site.id };
  if (isFriday) return { code: 'jumuah' };
  return { code: city === 'mecca' ? 'meccaWorship' : 'medinaWorship' };
}
