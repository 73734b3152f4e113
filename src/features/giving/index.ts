export const ImpactCard = (): null => null;
