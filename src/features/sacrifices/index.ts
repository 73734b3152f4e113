export { sacrificeActivity } from './activity-source';
export { WAITING_SACRIFICES } from './queries';
