export { donationActivity, duaActivity } from './activity-sources';
export { ImpactCard } from './impact-card';
export { WAITING_DUAS, WAITING_REFUNDS } from './queries';
