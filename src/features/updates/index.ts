export { KIND_ICONS } from './appearance';
export { LatestUpdateCard } from './latest-update-card';
export { useUpdateFeed } from './queries';
export { useStrings as useUpdateStrings } from './strings';
export { UpdateCard } from './update-card';
