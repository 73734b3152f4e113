export const BookingsWaitingCard = (): null => null;
