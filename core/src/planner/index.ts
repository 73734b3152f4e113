export { getPlace } from './catalogue/places';
export { getTravelFromHotel, type Travel } from './catalogue/travel';
export type { CataloguePlace } from './catalogue/types';
export { planItinerary } from './plan-itinerary';
export { getSampleDay } from './sample-day';
export { buildPlanView } from './view/plan-view';
export type * from './view/types';
