export { getPlace, isPlaceId, listPlaces } from './catalogue/places';
export { getTravelFromHotel, type Travel } from './catalogue/travel';
export type { CataloguePlace, Effort, PlaceCategory } from './catalogue/types';
export type { DayNotice } from './notices';
export { planItinerary } from './plan-itinerary';
export { getSampleDay } from './sample-day';
export { buildPlanView } from './view/plan-view';
export type * from './view/types';
