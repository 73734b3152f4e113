export const LatestUpdateCard = (): null => null;
