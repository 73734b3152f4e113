export const VisaWaitingCard = (): null => null;
